import {createContext, useContext} from 'react';

/** `{form, anchor, whileUploading}`. Its value never changes, so it redraws nothing. */
export const EditorContext = createContext(null);

export const useEditor = () => useContext(EditorContext);
