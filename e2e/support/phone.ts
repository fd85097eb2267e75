import { randomUUID } from 'node:crypto';
import { expect, type Locator, type Page } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { CONTROLS_STORAGE_KEY } from '../../dev/browser/storedControls';
import type { ControlValues } from '../../dev/standIns/controls';
import type { UiLanguage } from '../../src/domain/languages';
import { createI18n } from '../../src/i18n/createI18n';
import type { TabParamList } from '../../src/navigation/types';
import type { Settings } from '../../src/store/settingsSlice';
import { STAND_IN_URL } from './environment';

export interface LaunchOptions {
  controls?: Partial<ControlValues>;
  settings?: Partial<Settings>;
}

export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.com`;
}

/** The app in a browser page. Queries ignore the screens that are hidden under the current one. */
export class Phone {
  readonly t: TFunction;
  readonly deviceId = randomUUID();

  constructor(
    readonly page: Page,
    private readonly language: UiLanguage,
  ) {
    this.t = createI18n(language).t;
  }

  /** Opens the app on a new phone, after onboarding unless settings says otherwise. */
  async launchApp({ controls, settings }: LaunchOptions = {}) {
    const storedSettings = {
      hasCompletedOnboarding: true,
      hasAcceptedAiNotice: true,
      uiLanguage: this.language,
      ...settings,
    };
    await this.page.addInitScript(
      items => {
        for (const [key, value] of Object.entries(items))
          if (localStorage.getItem(key) === null) localStorage.setItem(key, value);
      },
      {
        'apto-device-id': this.deviceId,
        'persist:apto': JSON.stringify({ settings: JSON.stringify(storedSettings) }),
        [CONTROLS_STORAGE_KEY]: JSON.stringify({ recognizer: 'scripted', voice: 'silent', ...controls }),
      },
    );
    await this.page.goto('/app.html');
    await expect(this.page.locator('#splash')).toHaveCount(0, { timeout: 60_000 });
  }

  async setControls(values: Partial<ControlValues>) {
    await this.page.evaluate(
      ({ key, newValues }) => {
        localStorage.setItem(
          key,
          JSON.stringify({ ...(JSON.parse(localStorage.getItem(key)!) as object), ...newValues }),
        );
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      { key: CONTROLS_STORAGE_KEY, newValues: values },
    );
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  /** A string matches the start of the accessible name, which can go on with a subtitle. */
  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name: createPrefixPattern(name) }).last();
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name });
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  async selectOption(name: string | RegExp) {
    await this.page
      .getByRole('radio', { name: createPrefixPattern(name) })
      .first()
      .click();
  }

  async openTab(name: keyof TabParamList) {
    await this.page.getByRole('tab', { name: this.t(`tabs.${name}`) }).click();
  }

  async goBack() {
    await this.pressButton(new RegExp(`^(${this.t('common.back')}|${this.t('common.close')})$`));
  }

  /** Returns the newest code first. */
  async listSignInCodes(email: string): Promise<string[]> {
    const response = await this.page.request.get(`${STAND_IN_URL}/mail`);
    const mails = (await response.json()) as { recipient: string; subject: string }[];
    return mails.filter(mail => mail.recipient === email).map(mail => /\d{6}/.exec(mail.subject)![0]);
  }

  async readSignInCode(email: string, expectedMailCount = 1): Promise<string> {
    await expect.poll(() => this.listSignInCodes(email)).toHaveLength(expectedMailCount);
    return (await this.listSignInCodes(email))[0]!;
  }

  /** Spends free AI uses through the API, as earlier sessions on this phone would have. */
  async spendAiUses(useCount: number) {
    for (let index = 0; index < useCount; index++) {
      const headers = { 'X-Device-Id': this.deviceId, 'Idempotency-Key': randomUUID() };
      await this.page.request.post('/api/ai/dialogue', {
        headers,
        data: { ui_language: 'en', level: 'A1', topic: 'food' },
        failOnStatusCode: true,
      });
    }
  }
}

function createPrefixPattern(name: string | RegExp): RegExp {
  return typeof name === 'string' ? new RegExp(`^${escapeRegExp(name)}($|[\\s,，、（])`) : name;
}
