import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';
import { SqlJsStorage } from '../../test/fakes/SqlJsStorage';
import type { DataSetName } from '../previewOptions';
import { createDevices, type DeviceStorages } from '../services/createDevices';
import { DatabaseFileStore } from '../services/DatabaseFileStore';
import { DataSetWriter } from './DataSetWriter';
import { writeExtremeData } from './writeExtremeData';
import { writePartialData } from './writePartialData';
import { writeSampleData } from './writeSampleData';

const WRITE_FUNCTIONS = {
  sample: writeSampleData,
  partial: writePartialData,
  extreme: writeExtremeData,
};

/** Without `dataSetName`, opens the data of the previous visit, or else the sample data. */
export async function openStorages(
  dataSetName?: DataSetName,
): Promise<DeviceStorages> {
  const { Database } = await initSqlJs({ locateFile: () => wasmUrl });
  const fileStore = await DatabaseFileStore.open();
  const [phoneFile, watchFile] = dataSetName
    ? []
    : [await fileStore.readFile('phone'), await fileStore.readFile('watch')];
  const storages = {
    phone: new SqlJsStorage(new Database(phoneFile)),
    watch: new SqlJsStorage(new Database(watchFile)),
  };

  if (phoneFile === undefined && dataSetName !== 'empty') {
    const writeData = WRITE_FUNCTIONS[dataSetName ?? 'sample'];
    const writer = await DataSetWriter.start(createDevices(storages));
    await writeData(writer);
    await writer.stopRuntimes();
  }
  fileStore.persistDatabase('phone', storages.phone.sqlite);
  fileStore.persistDatabase('watch', storages.watch.sqlite);
  return storages;
}
