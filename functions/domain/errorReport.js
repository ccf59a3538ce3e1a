import { z } from 'zod';

const MAX_FRAME_COUNT = 20;
const NAME_PATTERN = /^\w{1,40}$/;
const CODE_PATTERN = /^[a-z][a-z/_-]{0,59}$/i;
const FRAME_PATTERN = /^[\w$.<>]{1,80}:\d{1,9}:\d{1,9}$/;
const STACK_LINE_PATTERN = /^\s*at (?:(?:async |new )?([\w$.<>]{1,80}) )?.*:(\d+):(\d+)\)?$/;

/** A report has no free-text field: an error's message can hold a position or a trip's text. */
export const errorReportSchema = z.strictObject({
  name: z.string().regex(NAME_PATTERN),
  code: z.string().regex(CODE_PATTERN).nullable(),
  frames: z.array(z.string().regex(FRAME_PATTERN)).max(MAX_FRAME_COUNT),
  appVersion: z.string().regex(/^[\w.+-]{1,30}$/),
  platform: z.string().regex(/^[a-z]{1,10}$/),
});

function getMatchingText(value, pattern) {
  return typeof value === 'string' && pattern.test(value) ? value : null;
}

/** Returns `function:line:column` for each frame. File paths are dropped. */
function parseFrames({ stack, message }) {
  // The stack starts with the message, whose lines could resemble frames.
  return String(stack)
    .replace(message, '')
    .split('\n')
    .map((line) => STACK_LINE_PATTERN.exec(line))
    .filter(Boolean)
    .map(([, functionName = '<anonymous>', line, column]) => `${functionName}:${line}:${column}`)
    .slice(0, MAX_FRAME_COUNT);
}

/** Returns what diagnostics may send about `thrownValue`, which need not be an Error. */
export function createErrorReport(thrownValue, { appVersion, platform }) {
  const error = thrownValue instanceof Error ? thrownValue : {};
  return {
    name: getMatchingText(error.name, NAME_PATTERN) ?? 'UnknownError',
    code: getMatchingText(error.code, CODE_PATTERN),
    frames: parseFrames(error),
    appVersion,
    platform,
  };
}
