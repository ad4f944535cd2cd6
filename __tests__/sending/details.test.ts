import {newAccount} from '@/domain/chart/editing';
import {saveAccount} from '@/store/chart';
import {saveBusiness} from '@/store/settings';
import {backendOn, BACKENDS} from '../server/support/backends';
import {seedWith} from '~/support/books/seeds';
import {linkedApp} from './support';

describe.each(BACKENDS)('on %s', backend => {
  const server = backendOn(backend);

  test('a batch tells the firm of a new name, a new fiscal start and an account that it does not use', async () => {
    const app = await linkedApp(seedWith(), server);
    const details = {name: '喫茶あおば', fiscalStartMonth: 10};
    const added = {
      ...newAccount(app.books().accounts, 'expense'),
      name: '研修費',
    };
    await app.dispatch(saveBusiness(details));
    await app.dispatch(saveAccount(added));
    await app.add('文房具');
    expect((await app.send()).status).toBe('submitted');
    expect((await app.staff.clients()).items).toMatchObject([details]);
    expect((await app.staff.clientAccounts()).items).toMatchObject([added]);
  });
});
