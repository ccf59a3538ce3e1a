import { chromium } from 'playwright-core';
import { findChromiumPath } from './prerequisites.js';

export function launchChromium() {
  return chromium.launch({
    executablePath: findChromiumPath(),
    args: ['--disable-gpu', '--disable-quic'],
    handleSIGINT: false,
  });
}
