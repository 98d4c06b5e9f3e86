import { type PreviewPhone, previewPhone } from './previewPhone';

const MIN_WIDE_WINDOW_WIDTH = 700;
const MIN_WIDE_WINDOW_HEIGHT = 500;

const SWITCHES: [keyof PreviewPhone, string][] = [
  ['isOffline', 'Offline'],
  ['isOnMobileData', 'Mobile data'],
  ['isStorageLow', 'Low storage'],
  ['isInBackground', 'Background'],
];

export function isWideWindow(): boolean {
  return (
    innerWidth >= MIN_WIDE_WINDOW_WIDTH && innerHeight >= MIN_WIDE_WINDOW_HEIGHT
  );
}

function createSwitch([condition, text]: [
  keyof PreviewPhone,
  string,
]): HTMLElement {
  const input = Object.assign(document.createElement('input'), {
    type: 'checkbox',
    role: 'switch',
  });
  input.addEventListener('change', () =>
    previewPhone[condition].setState(input.checked),
  );
  const label = document.createElement('label');
  label.append(text, input);
  return label;
}

/** Loads this page again in a phone-sized iframe, so that the app measures a phone's window. */
export function renderPhoneFrame(): void {
  document.body.innerHTML = `
    <main class="preview">
      <div class="phone"><iframe title="Reelkeep" src="/" allow="autoplay; picture-in-picture"></iframe></div>
      <aside>
        <h1>Reelkeep preview</h1>
        <p>Search for anything to open the demo site.</p>
      </aside>
    </main>`;
  document.querySelector('aside')?.append(...SWITCHES.map(createSwitch));

  const phone = document.querySelector('.phone');
  previewPhone.isLandscape.subscribe(isLandscape =>
    phone?.classList.toggle('landscape', isLandscape),
  );
  previewPhone.isInBackground.subscribe(isInBackground =>
    phone?.classList.toggle('background', isInBackground),
  );
}
