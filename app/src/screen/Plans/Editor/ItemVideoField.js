import {VideoField} from '../../Exercises/MediaFields';
import {useEditor} from './EditorContext';

export default function ItemVideoField({itemId, path}) {
  const {form, countUploads} = useEditor();
  // The item may have moved or gone during the upload.
  function attach(url) {
    const index = form.getValues('items').findIndex(({id}) => id === itemId);
    if (index < 0) return;
    form.setValue(`items.${index}.videoUrl`, url, {shouldDirty: true});
  }
  return (
    <VideoField
      control={form.control}
      name={`${path}.videoUrl`}
      onBusy={countUploads}
      onUploaded={attach}
    />
  );
}
