import { SYSTEM_BRIGHTNESS } from '@dev/adapters/memory/playback';
import { act, fireEvent, screen } from '@testing-library/react-native';

import SubtitleLayer from '@/pages/VideoPlayer/SubtitleLayer';
import VideoSeekBar from '@/pages/VideoPlayer/VideoSeekBar';

import { pressButton, queryButton, selectOption } from '../support/controls';
import { advanceTime } from '../support/device';
import { renderPlayer, swipeZone, tapZone } from '../support/players';

const SRT =
  '1\n00:00:01,000 --> 00:00:03,000\nHello\n\n2\n00:00:05,000 --> 00:00:07,000\nGoodbye\n';

let app;

beforeEach(async () => {
  app = await renderPlayer([{ name: 'Film' }]);
});

const getPlayerState = () => app.mediaPlayer.getState();
const advancePlayback = elapsedMs =>
  act(async () => app.mediaPlayer.advanceTime(elapsedMs));
const exceedIdleTimeout = () => advanceTime(4000);

async function attachSubtitle(content = SRT) {
  app.documentPicker.nextDocument = { name: 'English.srt', content };
  await pressButton('Subtitles: Off');
  await pressButton('Attach subtitle');
  // Android's picker sends the app to the background, which pauses the video.
  await pressButton('Play');
}

test("a UTF-16 track shows although Expo's TextDecoder reads only UTF-8", async () => {
  await attachSubtitle(Uint8Array.from(Buffer.from(SRT, 'utf16le')));

  await advancePlayback(1000);

  expect(screen.getByText('Hello')).toBeOnTheScreen();
});

describe('with a cue on screen', () => {
  beforeEach(async () => {
    await attachSubtitle();
    await advancePlayback(1000);
    await screen.findByText('Hello');
  });

  test('Off hides it', async () => {
    await pressButton('Subtitles: English');

    await selectOption('Off');

    expect(screen.queryByText('Hello')).toBeNull();
  });

  test('removing its track hides it', async () => {
    await pressButton('Subtitles: English');

    await pressButton('Remove English');
    await pressButton('Remove');

    expect(screen.queryByText('Hello')).toBeNull();
  });

  test('a playback tick re-renders only the seek bar and the cue', async () => {
    const listNodes = root => root.findAll(() => true);
    const root = screen.UNSAFE_root;
    // A render gives each child a new props object.
    const previousProps = new Set(listNodes(root).map(node => node.props));
    const listRendered = node =>
      listNodes(node).filter(({ props }) => !previousProps.has(props));

    await advancePlayback(4000);

    const seekBarCount = listRendered(root.findByType(VideoSeekBar)).length;
    const cueCount = listRendered(root.findByType(SubtitleLayer)).length;
    expect(Math.min(seekBarCount, cueCount)).toBeGreaterThan(0);
    expect(listRendered(root).length).toBe(seekBarCount + cueCount);
  });
});

describe('gestures', () => {
  test('a swipe down on the left half lowers the brightness, stopping at 0%', async () => {
    await swipeZone('Brightness', -500);

    expect(screen.getByText('0%')).toBeOnTheScreen();
    expect(app.brightnessControl.getState()).toBe(0);
  });

  test('a double tap on the right half skips 10 s', async () => {
    await tapZone('Volume', 'double tap');

    expect(getPlayerState().positionMs).toBe(10_000);
  });

  test('locked controls block a swipe', async () => {
    await pressButton('Lock controls');

    await swipeZone('Brightness', 70);

    expect(app.brightnessControl.getState()).toBe(SYSTEM_BRIGHTNESS);
  });

  test('locked controls block a double tap', async () => {
    await pressButton('Lock controls');

    await tapZone('Volume', 'double tap');

    expect(getPlayerState().positionMs).toBe(0);
  });

  test.each([
    ['Brightness', '70%'],
    ['Volume', '60%'],
  ])('a screen reader increments %s to %s', async (name, text) => {
    const zone = screen.getByRole('adjustable', { name });

    await act(async () =>
      fireEvent(zone, 'accessibilityAction', {
        nativeEvent: { actionName: 'increment' },
      }),
    );

    expect(zone).toHaveAccessibilityValue({ text });
  });
});

describe('idle controls', () => {
  test('hide during playback', async () => {
    await exceedIdleTimeout();

    expect(queryButton('Pause')).toBeNull();
  });

  test('return after a tap', async () => {
    await exceedIdleTimeout();

    await tapZone('Volume');

    expect(queryButton('Pause')).toBeOnTheScreen();
  });

  test('return with Replay at the end of the video', async () => {
    await exceedIdleTimeout();

    await act(async () => app.mediaPlayer.finishSource());

    expect(queryButton('Replay')).toBeOnTheScreen();
  });

  test('stay while a screen reader is on', async () => {
    app.screenReader.setState(true);

    await exceedIdleTimeout();

    expect(queryButton('Pause')).toBeOnTheScreen();
  });

  test('stay with their sheet until a speed is chosen', async () => {
    await pressButton('Speed 1×');
    await exceedIdleTimeout();

    await selectOption('1.5×');

    expect(getPlayerState().speed).toBe(1.5);
  });
});

test('Fit switches to a picture that fills the screen', async () => {
  await pressButton('Fit');

  expect(screen.getByTestId('video-surface')).toHaveProp('contentFit', 'cover');
});

test('the Background play switch enables background play', () => {
  fireEvent.press(screen.getByRole('switch', { name: 'Background play' }));

  expect(getPlayerState().isBackgroundPlayEnabled).toBe(true);
});

test('the Picture-in-picture button starts it', async () => {
  await pressButton('Picture-in-picture');

  expect(app.pictureInPicture.isActive).toBe(true);
});

describe('leaving the player', () => {
  test('unloads the video', async () => {
    await pressButton('Back');

    expect(getPlayerState().source).toBeUndefined();
  });

  test('restores the brightness', async () => {
    await swipeZone('Brightness', 70);
    await tapZone('Brightness');

    await pressButton('Back');

    expect(app.brightnessControl.getState()).toBe(SYSTEM_BRIGHTNESS);
  });

  test('returns from landscape to portrait', async () => {
    const modes = [];
    app.screenOrientation.subscribe(mode => modes.push(mode));

    await pressButton('Rotate');
    await pressButton('Back');

    expect(modes).toEqual(['landscape', 'portrait']);
  });
});
