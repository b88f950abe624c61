import {fetchCatalogue} from '../services/activities';
import {api} from '../services/api';
import '../services/history';
import {storeBench} from './testing/bench';

const bench = storeBench();

test('newer lists push out the oldest, but never the upcoming activities', async () => {
  const {phone, id: patientId} = await bench.caseload();
  const {dispatch} = phone.workspace.store;
  await dispatch(fetchCatalogue());
  for (let search = 0; search < 60; search++) {
    await dispatch(
      api.endpoints.timeline.initiate({patientId, q: `${search}`}),
    );
  }
  await phone.client.stop();
  phone.cutNetwork();
  await phone.start();

  const kept = Object.values(phone.state.api.queries);
  expect(kept).toHaveLength(60);
  expect(kept.map(({endpointName}) => endpointName)).toContain('catalogue');
});
