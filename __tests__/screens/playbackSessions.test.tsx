import { act, screen } from '@testing-library/react-native';

import { lockerClosed } from '@/store/locker/slice';

import { openTab, pressButton, queryButton } from '../support/controls';
import { setLifecycleState } from '../support/device';
import { renderPlayer } from '../support/players';

const INCLUDING_HIDDEN = { includeHiddenElements: true };

describe('the Audio Player', () => {
  const AUDIO_FILES = [
    { name: 'Part 1', kind: 'audio', createdAt: '2026-01-02T00:00:00.000Z' },
    { name: 'Part 2', kind: 'audio', createdAt: '2026-01-01T00:00:00.000Z' },
  ];

  test("moves to the next file in the Library's order", async () => {
    await renderPlayer(AUDIO_FILES);

    await pressButton('Next');

    expect(screen.getByText('Playing 2 of 2')).toBeOnTheScreen();
  });

  test('plays the file that is pressed in its queue', async () => {
    const { mediaPlayer } = await renderPlayer(AUDIO_FILES);

    await pressButton('Show queue');
    await pressButton('Part 2');

    expect(mediaPlayer.getState().source.metadata.title).toBe('Part 2');
  });

  test('continues in the mini player on another tab', async () => {
    const { mediaPlayer } = await renderPlayer(AUDIO_FILES);

    await pressButton('Minimise player');
    await openTab('Downloads');

    expect(queryButton('Open player: Part 1')).toBeOnTheScreen();
    expect(mediaPlayer.getState().isPlaying).toBe(true);
  });

  test('stops when the mini player is closed', async () => {
    const { mediaPlayer } = await renderPlayer(AUDIO_FILES);
    await pressButton('Minimise player');

    await pressButton('Close player');

    expect(mediaPlayer.getState().source).toBeUndefined();
  });
});

describe.each(['video', 'audio'])('a failing %s file', kind => {
  test('says that it is missing when it is not on disk', async () => {
    const { mediaPlayer, fileSystem, mediaFiles } = await renderPlayer([
      { kind },
    ]);
    fileSystem.deletePath(mediaFiles[0].path);

    await act(async () => mediaPlayer.failSource());

    expect(
      screen.getByRole('heading', { name: 'This file is missing' }),
    ).toBeOnTheScreen();
  });

  test('can be deleted, which returns to the Library', async () => {
    const { mediaPlayer } = await renderPlayer([{ kind }]);
    await act(async () => mediaPlayer.failSource());

    await pressButton('Delete');
    await pressButton('Delete');

    expect(screen.getByText(/^No saved media yet/)).toBeOnTheScreen();
  });
});

describe('a locked file', () => {
  test('offers no picture-in-picture', async () => {
    await renderPlayer([{ locked: true }]);

    expect(queryButton('Picture-in-picture')).toBeNull();
    expect(screen.getByTestId('video-surface')).toHaveProp(
      'allowsPictureInPicture',
      false,
    );
  });

  test('offers no background play', async () => {
    await renderPlayer([{ locked: true }]);

    expect(queryButton('Fit')).toBeOnTheScreen();
    expect(screen.queryByText('Background play')).toBeNull();
  });

  test.each(['video', 'audio'])(
    'has its %s player and open sheet unmounted when the Locker closes',
    async kind => {
      const { store } = await renderPlayer([
        { kind, name: 'Sentinel', locked: true },
      ]);
      await pressButton('Speed 1×');

      await act(async () => store.dispatch(lockerClosed()));

      expect(screen.queryByText(/Sentinel|Speed/, INCLUDING_HIDDEN)).toBeNull();
      expect(screen.getByLabelText('Settings')).toBeOnTheScreen();
    },
  );

  test('stops its audio when the app goes to the background', async () => {
    const { mediaPlayer, appLifecycle } = await renderPlayer([
      { kind: 'audio', locked: true },
    ]);

    await setLifecycleState({ appLifecycle }, 'background');

    expect(mediaPlayer.getState().source).toBeUndefined();
  });

  test('has no mini player on another tab', async () => {
    await renderPlayer([{ kind: 'audio', locked: true }]);
    await pressButton('Minimise player');

    await openTab('Library');

    expect(screen.queryByTestId('mini-player', INCLUDING_HIDDEN)).toBeNull();
  });
});
