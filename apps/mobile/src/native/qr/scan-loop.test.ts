import { startScanLoop } from './scan-loop';

const CODE_BYTES = new Uint8Array([1, 2, 3]);

function startTestLoop(decodeFrame: jest.Mock) {
  const callbacks = { onScan: jest.fn(), onError: jest.fn() };
  return { ...callbacks, stopLoop: startScanLoop({ decodeFrame, ...callbacks }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('startScanLoop', () => {
  it('continues past a frame without a code', async () => {
    const { onScan } = startTestLoop(
      jest.fn().mockResolvedValueOnce(null).mockResolvedValue(CODE_BYTES),
    );

    await jest.advanceTimersToNextTimerAsync(2);

    expect(onScan.mock.calls).toEqual([[CODE_BYTES]]);
  });

  it('starts no frame while another is being decoded', async () => {
    const decodeFrame = jest.fn(() => new Promise(jest.fn()));
    startTestLoop(decodeFrame);

    await jest.runAllTimersAsync();

    expect(decodeFrame).toHaveBeenCalledTimes(1);
  });

  it('discards a frame that finishes decoding after the loop is stopped', async () => {
    const { onScan, stopLoop } = startTestLoop(jest.fn().mockResolvedValue(CODE_BYTES));

    jest.advanceTimersToNextTimer();
    stopLoop();
    await jest.runAllTimersAsync();

    expect(onScan).not.toHaveBeenCalled();
  });

  it('reports a failure once and ends', async () => {
    const error = new Error('snapshot failed');
    const { onError } = startTestLoop(jest.fn().mockRejectedValue(error));

    await jest.runAllTimersAsync();

    expect(onError.mock.calls).toEqual([[error]]);
  });
});
