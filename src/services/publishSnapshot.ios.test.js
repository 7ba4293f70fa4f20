import { resetSurfacesModule, surfacesModule } from '../../test/mocks/surfacesModule';
import { watch } from './watch';
import { widgets } from './widgets';

jest.mock('./surfacesModule', () => require('../../test/mocks/surfacesModule'));

beforeEach(resetSurfacesModule);

describe.each([
  ['widgets', widgets, surfacesModule.publishToWidgets],
  ['watch', watch, surfacesModule.publishToWatch],
])('%s.publishSnapshot', (_, service, nativeFunction) => {
  test('passes the snapshot as JSON text', async () => {
    await service.publishSnapshot({ isSetUp: false, tsh: null });

    expect(nativeFunction).toHaveBeenCalledWith('{"isSetUp":false,"tsh":null}');
  });

  test('rejects when the native call fails', async () => {
    nativeFunction.mockRejectedValue(new Error('No space left'));

    await expect(service.publishSnapshot({})).rejects.toThrow('No space left');
  });
});
