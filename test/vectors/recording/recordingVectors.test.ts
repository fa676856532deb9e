import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  RecordingVectorRunner,
  type RecordingVector,
} from './RecordingVectorRunner';

const fileNames = readdirSync(__dirname).filter(name => name.endsWith('.json'));

describe.each(fileNames)('%s', fileName => {
  const text = readFileSync(path.join(__dirname, fileName), 'utf8');

  it.each(JSON.parse(text) as RecordingVector[])('$name', async vector => {
    const values = await RecordingVectorRunner.runVector(vector);

    expect(values).toMatchObject(vector.steps.map(step => step.expected ?? {}));
  });
});
