import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { getProjectPath } from './paths.ts';

export type Inspection = 'accessibility' | 'screenshots';

const COLOR_SCHEMES = ['light', 'dark'] as const;

const DEVICES = {
  phone: { width: 390, height: 844, insets: { top: 47, bottom: 34 } },
  small: { width: 320, height: 568, insets: { top: 20, bottom: 0 } },
  tablet: { width: 820, height: 1180, insets: { top: 24, bottom: 20 } },
};

/** Makes the app follow the browser's color scheme, and returns the function that inspects a screen in both. */
export async function createScreenInspector(
  page: Page,
  inspection: Inspection,
) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.addInitScript(() => {
    localStorage['persist:foyer'] ??= JSON.stringify({
      settings: JSON.stringify({ appearance: 'system' }),
    });
  });
  const devTools = await page.context().newCDPSession(page);

  async function emulateDevice({ insets, ...size }: typeof DEVICES.phone) {
    await page.setViewportSize(size);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }

  async function runInBothThemes(
    inspectTheme: (colorScheme: string) => Promise<unknown>,
  ) {
    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForRendering(page);
      await inspectTheme(colorScheme);
    }
  }

  async function saveScreenshots(name: string) {
    for (const [deviceName, device] of Object.entries(DEVICES)) {
      await emulateDevice(device);
      await runInBothThemes(colorScheme =>
        page.screenshot({
          path: getProjectPath(
            'build/screenshots',
            deviceName,
            `${name}-${colorScheme}.png`,
          ),
        }),
      );
    }
    await emulateDevice(DEVICES.phone);
    await waitForRendering(page);
  }

  async function checkAccessibility(description: string) {
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
      .disableRules([
        // A phone's screen reader scrolls without keyboard focus.
        'scrollable-region-focusable',
        // A row's label puts its name first, whereas this rule demands the visual order.
        'label-content-name-mismatch',
      ])
      .analyze();
    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
    expect(findings, description).toEqual([]);
  }

  await emulateDevice(DEVICES.phone);
  return inspection === 'screenshots'
    ? saveScreenshots
    : (name: string) =>
        runInBothThemes(colorScheme =>
          checkAccessibility(`${name}-${colorScheme}`),
        );
}

/** Waits for fonts and for enough frames to measure, lay out and draw a list. */
function waitForRendering(page: Page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    for (let frameIndex = 0; frameIndex < 8; frameIndex += 1) {
      await new Promise(requestAnimationFrame);
    }
  });
}
