import {createContext, useContext} from 'react';

/** `{form, isTemplate, anchor, countUploads}`. Its value never changes, so it redraws nothing. */
export const EditorContext = createContext(null);

export const useEditor = () => useContext(EditorContext);
