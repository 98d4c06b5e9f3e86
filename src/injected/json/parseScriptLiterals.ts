import { parseJson } from '@/utils/parseJson';

import type { JsonObject } from './jsonFields';
import { parseEmbeddedJson } from './parseEmbeddedJson';

/** Bounds how often text is read again after the objects around it failed to parse as JSON. */
const MAX_JSON_ATTEMPT_DEPTH = 12;

/** Closing delimiters are optional, so that unterminated input cannot cause backtracking. */
const TOKEN_PATTERNS = {
  doubleQuotedString: /"[^"\\\n]*(?:\\.[^"\\\n]*)*"?/,
  singleQuotedString: /'[^'\\\n]*(?:\\.[^'\\\n]*)*'?/,
  templateString: /`[^`]*`?/,
  lineComment: /\/\/.*/,
  blockComment: /\/\*[^]*?(?:\*\/|$)/,
  word: /[\w$.]+/,
  punctuator: /[{}[\]:,;(]/,
};
const TOKEN = new RegExp(
  Object.values(TOKEN_PATTERNS)
    .map(pattern => pattern.source)
    .join('|'),
  'g',
);

/** The JSON forms of what a single-quoted string writes differently. */
const SINGLE_QUOTE_ESCAPES: Partial<Record<string, string>> = {
  "\\'": "'",
  '"': '\\"',
  '\\x': '\\u00',
};

interface OpenLiteral {
  value: JsonObject | unknown[];
  /** The key that awaits its value. */
  key?: string;
}

function parseToken(token: string): unknown {
  if (token.startsWith("'")) {
    const content = token
      .slice(1, -1)
      .replace(/\\x|\\.|"/g, match => SINGLE_QUOTE_ESCAPES[match] ?? match);
    return parseJson(`"${content}"`);
  }
  if (token.startsWith('"')) {
    return token.includes('\\') ? parseJson(token) : token.slice(1, -1);
  }
  return Number(token) || undefined;
}

/** Adds value to literal. Returns false when literal is a code block, or there is none. */
function addMember(literal: OpenLiteral | undefined, value: unknown): boolean {
  if (Array.isArray(literal?.value)) {
    literal.value.push(value);
    return true;
  }
  if (literal?.key === undefined) {
    return false;
  }
  literal.value[literal.key] = value;
  literal.key = undefined;
  return true;
}

/**
 * Returns the object and array literals of JavaScript source, and its strings that hold JSON,
 * without running it. A member that is not a literal is left out.
 */
export function parseScriptLiterals(source: string): unknown[] {
  const literals: unknown[] = [];
  const stack: OpenLiteral[] = [];
  let previousToken = '';

  TOKEN.lastIndex = 0;
  for (let match = TOKEN.exec(source); match; match = TOKEN.exec(source)) {
    const token = match[0];
    const parent: OpenLiteral | undefined = stack[stack.length - 1];
    if (token === '{' || token === '[') {
      // Native parsing is several times faster than reading each token.
      const json =
        stack.length < MAX_JSON_ATTEMPT_DEPTH
          ? parseEmbeddedJson(source, match.index)
          : undefined;
      const value = json?.value ?? (token === '{' ? Object.create(null) : []);
      if (!addMember(parent, value)) {
        literals.push(value);
      }
      if (json) {
        TOKEN.lastIndex = json.endIndex;
      } else {
        stack.push({ value });
      }
    } else if (token === '}' || token === ']') {
      stack.pop();
    } else if (parent && ':,;('.includes(token)) {
      parent.key =
        token === ':'
          ? String(parseToken(previousToken) ?? previousToken)
          : undefined;
    } else if (!token.startsWith('/')) {
      const value = parseToken(token);
      if (
        !addMember(parent, value) &&
        typeof value === 'string' &&
        /^[{[]/.test(value)
      ) {
        literals.push(value);
      }
    }
    previousToken = token;
  }
  return literals;
}
