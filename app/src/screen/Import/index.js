import Preview from './_Partials/Preview';
import Source from './_Partials/Source';
import useImport from './_Partials/useImport';

export default function ImportPatients() {
  const job = useImport();
  return job.list ? <Preview {...job} /> : <Source {...job} />;
}
