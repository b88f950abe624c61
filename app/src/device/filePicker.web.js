import {pickFile} from './fileInput';

export async function chooseTable() {
  const file = await pickFile({accept: '.csv,.tsv,.txt,.xlsx'});
  return (
    file && {name: file.name, size: file.size, file, release: async () => {}}
  );
}
