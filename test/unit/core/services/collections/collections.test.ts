import { DAY, HOUR, openWorld } from '@test/support/world';

const premium = true;

test('smart collections follow midnight and the end of the month', async () => {
  const world = await openWorld(
    { receipt: 'Total $5.00', flight: 'Flight on January 13, 2027', link: 'See www.example.com' },
    { premium },
  );
  const counts = async () => (await world.app.collections.list()).map(({ count }) => count);
  const heard = jest.fn();
  world.app.onChange(heard);
  await world.pass(12 * HOUR - 1);
  expect(await counts()).toEqual([1, 1, 1]);
  await world.pass(1);
  expect(heard).toHaveBeenCalledWith(['day']);
  expect(await counts()).toEqual([1, 0, 1]);
  await world.pass(18 * DAY);
  expect(await counts()).toEqual([0, 0, 1]);
});

test('a collection needs a name of its own, and its deletion can be undone', async () => {
  const world = await openWorld({ a: 'Hello' });
  const { collections } = world.app;
  const { value: id } = await collections.create('Trip');
  expect([await collections.create(' '), await collections.create('trip')]).toMatchObject([
    { error: 'name_empty' },
    { error: 'name_taken' },
  ]);
  await collections.add(id, ['a']);
  const undo = await collections.delete(id);
  expect(await collections.list()).toHaveLength(3);
  await undo();
  expect(await world.collection(id)).toEqual(['a']);
});

test('a saved search fills itself, without near matches', async () => {
  const world = await openWorld({ near: 'Paste' }, { premium });
  const { value: id } = await world.app.collections.create('Pasta', { query: 'pasta', filter: {} });
  world.ports.put('later', 'Pasta with sage');
  await world.sync();
  expect(await world.collection(id)).toEqual(['later']);
});

test('spending sums each currency exactly, with corrections', async () => {
  const { app } = await openWorld(
    { a: 'Total $0.10', b: 'Total $0.20', c: '合計 1,280円' },
    { premium },
  );
  const sums = async () =>
    (await app.spending.months(2)).map((month) =>
      month.sums.map(({ minor, currency }) => `${minor} ${currency}`),
    );
  expect(await sums()).toEqual([[], ['30 USD', '1280 JPY']]);
  expect(await app.spending.correctTotal('a', { amount: 'much', currency: 'USD' })).toMatchObject({
    error: 'bad_amount',
  });
  await app.spending.correctTotal('a', { amount: '10,50', currency: 'usd' });
  expect(await sums()).toEqual([[], ['1070 USD', '1280 JPY']]);
});

test('text stays text in the CSV', async () => {
  const { app, csv } = await openWorld({ a: 'Café Lumière\nTotal 12,50 €' }, { premium });
  await app.library.setNote('a', '=SUM(A1), "quoted"\nand more');
  const text = await csv({
    date: 'Date',
    title: 'Title',
    amount: 'Amount',
    currency: 'Currency',
    note: 'Note',
    file: 'File',
  });
  expect(text).toBe(
    '\ufeffDate,Title,Amount,Currency,Note,File\r\n2027-01-13,Café Lumière,12.50,EUR,"\'=SUM(A1), ""quoted""\nand more",a.png',
  );
});
