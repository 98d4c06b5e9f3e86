import { seedPin, TEST_RECOVERY } from '@dev/testing/seedPin';
import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  LIBRARY_DIRECTORY,
  LOCKER_DIRECTORY,
  TEMP_DIRECTORY,
} from '@/constants/directories';

import { openTab, pressButton } from '../support/controls';
import { createTestAdapters, renderApp } from '../support/renderApp';
import {
  getOptionLabels,
  getSelectedOption,
  selectSettingOption,
  toggleSetting,
} from '../support/settings';

jest.mock('expo-constants', () => ({ expoConfig: { version: '2.3.4' } }));

const PICKER_LABELS = [
  'Max parallel downloads',
  'Default quality',
  'Search engine',
  'Subtitle size',
];
const SWITCH_LABELS = ['Wi-Fi only', 'Ad blocker', 'Background play'];

async function openSettings(adapters = createTestAdapters()) {
  await renderApp(adapters);
  await openTab('Settings');
  return adapters;
}

function getDisplayedSettings() {
  return Object.fromEntries([
    ...PICKER_LABELS.map(label => [label, getSelectedOption(label)]),
    ...SWITCH_LABELS.map(label => [
      label,
      screen.getByLabelText(label).props.accessibilityState.checked,
    ]),
  ]);
}

describe('the settings', () => {
  test('start with their defaults', async () => {
    await openSettings();

    expect(getDisplayedSettings()).toEqual({
      'Max parallel downloads': '3',
      'Default quality': 'Ask',
      'Search engine': 'DuckDuckGo',
      'Subtitle size': '100%',
      'Wi-Fi only': false,
      'Ad blocker': true,
      'Background play': false,
    });
  });

  test('offer every valid option', async () => {
    await openSettings();

    expect(PICKER_LABELS.map(getOptionLabels)).toEqual([
      ['1', '2', '3', '4', '5'],
      ['Ask', 'Highest', 'Lowest'],
      ['DuckDuckGo', 'Google', 'Bing', 'Brave'],
      ['75%', '100%', '125%', '150%', '175%', '200%'],
    ]);
  });

  test('survive a restart', async () => {
    const options = {
      'Max parallel downloads': '5',
      'Default quality': 'Lowest',
      'Search engine': 'Bing',
      'Subtitle size': '75%',
    };
    const adapters = await openSettings();
    for (const label of PICKER_LABELS) {
      await selectSettingOption(label, options[label]);
    }
    for (const label of SWITCH_LABELS) {
      await toggleSetting(label);
    }

    await openSettings(adapters);

    expect(getDisplayedSettings()).toEqual({
      ...options,
      'Wi-Fi only': true,
      'Ad blocker': false,
      'Background play': true,
    });
  });
});

test('the subtitle sample follows Subtitle size', async () => {
  await openSettings();

  await selectSettingOption('Subtitle size', '150%');

  expect(screen.getByText('Subtitle sample')).toHaveStyle({ fontSize: 27 });
});

test('on iOS a row opens a wheel that changes its value', async () => {
  await openSettings(createTestAdapters({ platform: 'ios' }));

  await pressButton('Search engine');
  await selectSettingOption('Search engine', 'Google');

  expect(
    screen.getByRole('button', { name: 'Search engine' }),
  ).toHaveAccessibilityValue({ text: 'Google' });
});

describe('the note that Wi-Fi only pauses downloads outside the app', () => {
  const NOTE_PATTERN = /downloads pause when you leave the app/;

  test('shows on iOS', async () => {
    await openSettings(createTestAdapters({ platform: 'ios' }));

    expect(screen.getByText(NOTE_PATTERN)).toBeOnTheScreen();
  });

  test('is absent on Android', async () => {
    await openSettings();

    expect(screen.queryByText(NOTE_PATTERN)).toBeNull();
  });
});

describe('the Locker rows', () => {
  async function openSettingsWithPin(pinSeed = undefined) {
    const adapters = createTestAdapters();
    await seedPin(adapters, pinSeed);
    await openSettings(adapters);
  }

  test('lead to PIN Setup when no PIN exists', async () => {
    await openSettings();

    await pressButton('Set PIN');

    expect(screen.getByText('Create a PIN')).toBeOnTheScreen();
  });

  test.each([
    ['Set', TEST_RECOVERY],
    ['Not set', undefined],
  ])('mark a recovery question as "%s"', async (expectedText, recovery) => {
    await openSettingsWithPin({ recovery });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('do not offer a new PIN when the secure store is unreadable', async () => {
    const adapters = createTestAdapters();
    await seedPin(adapters);
    adapters.secureStore.isReadable = false;

    await openSettings(adapters);

    expect(screen.getByText('PIN settings unavailable')).toBeOnTheScreen();
    expect(screen.queryByText('Set PIN')).toBeNull();
  });
});

describe('Storage used', () => {
  function writeMegabytes(fileSystem, directory, megabyteCount) {
    fileSystem.createDirectory(directory);
    fileSystem.writeFile(
      `${directory}/file`,
      new Uint8Array(megabyteCount * 1_000_000),
    );
  }

  test('shows Library, Locker and temporary files as one total, with the free space', async () => {
    const { fileSystem } = (await renderApp()).adapters;
    writeMegabytes(fileSystem, LIBRARY_DIRECTORY, 1);
    writeMegabytes(fileSystem, LOCKER_DIRECTORY, 2);
    writeMegabytes(fileSystem, TEMP_DIRECTORY, 4);
    fileSystem.setFreeBytes(8_500_000_000);

    await openTab('Settings');

    expect(screen.getByText('7 MB used by Reelkeep')).toBeOnTheScreen();
    expect(screen.getByText('8.5 GB free')).toBeOnTheScreen();
  });

  test('is measured again each time the tab is shown', async () => {
    const { fileSystem } = await openSettings();
    await openTab('Browser');
    writeMegabytes(fileSystem, LIBRARY_DIRECTORY, 3);

    await openTab('Settings');

    expect(screen.getByText('3 MB used by Reelkeep')).toBeOnTheScreen();
  });

  test('leaves the settings usable while it is measured', async () => {
    const adapters = createTestAdapters();
    adapters.fileSystem.measureUsedBytes = () => new Promise(() => undefined);
    await openSettings(adapters);

    await toggleSetting('Wi-Fi only');

    expect(screen.getByText('Measuring storage…')).toBeOnTheScreen();
    expect(screen.getByLabelText('Wi-Fi only')).toBeChecked();
  });

  test('runs one measurement at a time', async () => {
    const adapters = createTestAdapters();
    adapters.fileSystem.measureUsedBytes = jest.fn(
      () => new Promise(() => undefined),
    );
    await openSettings(adapters);
    await openTab('Browser');

    await openTab('Settings');

    expect(adapters.fileSystem.measureUsedBytes).toHaveBeenCalledTimes(1);
  });

  test('can be retried after a failed measurement', async () => {
    const adapters = createTestAdapters();
    jest
      .spyOn(adapters.fileSystem, 'measureUsedBytes')
      .mockRejectedValueOnce(new Error('EIO'));
    await openSettings(adapters);

    await pressButton('Retry');

    expect(screen.getByText(/used by Reelkeep/)).toBeOnTheScreen();
  });
});

describe('About', () => {
  test("shows the app config's version", async () => {
    await openSettings();

    await pressButton('About');

    expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
  });

  test("opens a credited project's source in the Browser", async () => {
    await openSettings();
    await pressButton('About');

    await act(async () => fireEvent.press(screen.getByLabelText('Mediabunny')));

    expect(screen.getByLabelText(/^Address: .*github\.com/)).toBeOnTheScreen();
  });
});
