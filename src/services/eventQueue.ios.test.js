import { Directory, File, Paths } from 'expo-file-system';
import { emitNativeEvent } from '../../test/mocks/surfacesModule';
import { silenceErrorLog } from '../../test/silenceErrorLog';
import { eventQueue } from './eventQueue';

jest.mock('./surfacesModule', () => require('../../test/mocks/surfacesModule'));

const container = new Directory(Paths.document, 'AppGroup');
const sharedContainersSpy = jest.spyOn(Paths, 'appleSharedContainers', 'get');

function writeEventFile(fileName, text = '{}') {
  const file = new File(container, 'Surfaces/Events', fileName);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  file.create();
  file.write(text);
}

async function readKeys() {
  return (await eventQueue.readEvents()).map(({ key }) => key);
}

beforeEach(() => {
  if (container.exists) container.delete();
  sharedContainersSpy.mockReturnValue({ 'group.app.levowing': container });
});

describe('readEvents', () => {
  test('is empty before the first event creates the directory', async () => {
    expect(await eventQueue.readEvents()).toEqual([]);
  });

  test('returns the unparsed text of each file under its name', async () => {
    writeEventFile('a.json', '{"type":"dose"}');
    writeEventFile('b.json', '{"type":');

    expect(await eventQueue.readEvents()).toEqual([
      { key: 'a.json', text: '{"type":"dose"}' },
      { key: 'b.json', text: '{"type":' },
    ]);
  });

  test('ignores the temporary file of a write in progress', async () => {
    writeEventFile('a.json.sb-1f2e');

    expect(await readKeys()).toEqual([]);
  });

  test('returns the other events when one file is unreadable', async () => {
    silenceErrorLog();
    writeEventFile('a.json');
    writeEventFile('b.json');
    jest.spyOn(File.prototype, 'textSync').mockImplementationOnce(() => {
      throw new Error('Read failed');
    });

    expect(await readKeys()).toEqual(['b.json']);
  });

  test('rejects when the app lacks the app group', async () => {
    sharedContainersSpy.mockReturnValue({});

    await expect(eventQueue.readEvents()).rejects.toThrow('group.app.levowing');
  });
});

describe('removeEvents', () => {
  test('keeps an event that arrived after the read', async () => {
    writeEventFile('a.json');
    const keys = await readKeys();
    writeEventFile('b.json');

    await eventQueue.removeEvents(keys);

    expect(await readKeys()).toEqual(['b.json']);
  });

  test('continues past a key that is already removed', async () => {
    writeEventFile('b.json');

    await eventQueue.removeEvents(['a.json', 'b.json']);

    expect(await readKeys()).toEqual([]);
  });
});

test('subscribeToArrivals reports an event queued while the app is running', () => {
  const listener = jest.fn();
  eventQueue.subscribeToArrivals(listener);

  emitNativeEvent('onEventQueued');

  expect(listener).toHaveBeenCalledTimes(1);
});
