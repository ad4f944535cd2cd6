import {killServers} from '~/scripts/faults/serverKills';
import {CLUSTER_URL, ENGINES} from './support/backends';

test.each(ENGINES)(
  'a killed server loses nothing that it acknowledged, on %s',
  async engine => {
    const clusterUrl = engine === 'PostgreSQL' ? CLUSTER_URL : undefined;
    const {batches} = await killServers({kills: 6, clusterUrl});
    expect(batches).toBeGreaterThanOrEqual(8);
  },
  180_000,
);
