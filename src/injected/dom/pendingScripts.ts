import { scanJsonText } from '../json/scanJsonText';
import { reportMediaWhenIdle } from '../reporter';

const pendingScripts = new Set<Element>();
const scannedScriptLengths = new WeakMap<Element, number>();

/** True while script is the last node of a loading document, so that the parser may still append to it. */
function isScriptIncomplete(script: Element): boolean {
  let node: Node | null = script;
  while (node && !node.nextSibling) {
    node = node.parentNode;
  }
  return (
    node === null && script.isConnected && document.readyState === 'loading'
  );
}

/** The parser can append to a script's text, so a longer text is scanned again. */
function inspectScript(script: Element): void {
  const text = script.textContent ?? '';
  if (scannedScriptLengths.get(script) !== text.length) {
    scannedScriptLengths.set(script, text.length);
    reportMediaWhenIdle(baseUrl => scanJsonText(text, baseUrl));
  }
}

export function queueScript(script: Element): void {
  pendingScripts.add(script);
}

export function inspectPendingScripts(): void {
  for (const script of pendingScripts) {
    if (!isScriptIncomplete(script)) {
      pendingScripts.delete(script);
      inspectScript(script);
    }
  }
}
