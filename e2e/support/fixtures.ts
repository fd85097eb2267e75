import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { UiLanguage } from '../../src/domain/languages';
import { Phone } from './phone';

export interface PhoneOptions {
  language: UiLanguage;
}

interface PhoneFixtures {
  phone: Phone;
  t: TFunction;
  /** Saves a screenshot to build/screenshots/ and checks the screen with axe. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = base.extend<PhoneOptions & PhoneFixtures>({
  language: ['en', { option: true }],
  locale: ({ language }, provide) => provide(language),

  phone: async ({ page, language, viewport }, provide) => {
    const pageErrors: string[] = [];
    page.on('pageerror', error => pageErrors.push(error.message));
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: viewport!.height > 800 ? { top: 47, bottom: 22 } : { top: 20 },
    });
    await provide(new Phone(page, language));
    expect(pageErrors).toEqual([]);
  },

  t: ({ phone }, provide) => provide(phone.t),

  captureScreen: ({ page }, provide, { project }) =>
    provide(async name => {
      await page.evaluate(async () => {
        await new Promise(requestAnimationFrame);
        await document.fonts.ready;
      });
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
        .analyze();
      await page.screenshot({ path: `build/screenshots/${project.name}/${name}.png` });
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${name}: ${id}: ${nodes[0]!.html.slice(0, 200)} ${nodes[0]!.failureSummary!}`);
      expect.soft(findings).toEqual([]);
    }),
});

export { expect };
