import { type PreviewPhone, previewPhone } from './previewPhone';

const MIN_WIDE_WINDOW_WIDTH = 740;
const MIN_WIDE_WINDOW_HEIGHT = 500;

interface ConditionSwitch {
  condition: keyof PreviewPhone;
  label: string;
  hint: string;
}

const SWITCHES: ConditionSwitch[] = [
  {
    condition: 'isOffline',
    label: 'Offline',
    hint: 'Downloads pause; saved files play',
  },
  {
    condition: 'isOnMobileData',
    label: 'Mobile data',
    hint: 'Try it with Wi-Fi only in Settings',
  },
  {
    condition: 'isStorageLow',
    label: 'Low storage',
    hint: 'New downloads do not fit',
  },
  {
    condition: 'isInBackground',
    label: 'Background',
    hint: 'The Locker locks; downloads go on',
  },
];

export function isWideWindow(): boolean {
  return (
    innerWidth >= MIN_WIDE_WINDOW_WIDTH && innerHeight >= MIN_WIDE_WINDOW_HEIGHT
  );
}

function createSwitch({
  condition,
  label,
  hint,
}: ConditionSwitch): HTMLElement {
  const row = document.createElement('label');
  row.innerHTML = `<span>${label}<small>${hint}</small></span>
    <input type="checkbox" role="switch" name="${condition}" aria-label="${label}">`;
  row.addEventListener('change', () =>
    previewPhone[condition].setState(row.matches(':has(:checked)')),
  );
  return row;
}

/** Loads this page again in a phone-sized iframe, so that the app measures a phone's window. */
export function renderPhoneFrame(): void {
  document.body.innerHTML = `
    <main class="preview">
      <div class="phone">
        <header aria-hidden="true">9:41<span class="network"></span><span class="battery"></span></header>
        <iframe title="Reelkeep" src="/" allow="autoplay; picture-in-picture"></iframe>
        <footer></footer>
      </div>
      <aside>
        <h1>Reelkeep preview</h1>
        <p>Search for anything to open the demo site, then press Download. Drag to swipe, and hold for a long press.</p>
      </aside>
    </main>`;
  document.querySelector('aside')?.append(...SWITCHES.map(createSwitch));

  const phone = document.querySelector('.phone');
  previewPhone.isLandscape.subscribe(isLandscape =>
    phone?.classList.toggle('landscape', isLandscape),
  );
}
