import { open } from '@op-engineering/op-sqlite';
import { sqlite } from './sqlite';

jest.mock('@op-engineering/op-sqlite', () => ({ open: jest.fn() }));

const database = { executeRaw: jest.fn(), close: jest.fn(), delete: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  open.mockReturnValue(database);
});

test('returns each row as an array of column values', async () => {
  database.executeRaw.mockResolvedValue({ rawRows: [[1, null]], columnNames: ['id', 'id'] });
  const connection = await sqlite.open('demo.sqlite');

  expect(await connection.execute('SELECT ?, NULL', [1])).toEqual([[1, null]]);
  expect(database.executeRaw).toHaveBeenCalledWith('SELECT ?, NULL', [1]);
});

test('deletes the file that open created, in the directory without backups', async () => {
  await sqlite.open('demo.sqlite');
  await sqlite.delete('demo.sqlite');

  const expectedOptions = { name: 'demo.sqlite', location: 'records' };
  expect(open.mock.calls).toEqual([[expectedOptions], [expectedOptions]]);
  expect(database.delete).toHaveBeenCalled();
});

test('a synchronous native error becomes a rejection', async () => {
  open.mockImplementation(() => {
    throw new Error('disk I/O error');
  });

  await expect(sqlite.open('demo.sqlite')).rejects.toThrow('disk I/O error');
});
