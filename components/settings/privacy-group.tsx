import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListGroup, Section, showToast, SwitchRow } from "@/components/ui";
import { useServices } from "@/hooks/use-services";
import type { AppLock } from "@/lib/services/app-services";
import { APP_LOCK_DELAYS, setPreferences, usePreferences } from "@/store/preferences";

import { OptionRow } from "./option-row";

export function PrivacyGroup(): ReactElement {
  const { t } = useTranslation("privacy");
  const { appLock } = useServices();
  const areAmountsHidden = usePreferences((preferences) => preferences.areAmountsHidden);
  const isAppLockEnabled = usePreferences((preferences) => preferences.isAppLockEnabled);
  const appLockDelay = usePreferences((preferences) => preferences.appLockDelay);

  /** The check proves that the user can pass it before the ledger depends on it. */
  async function enableLock(lock: AppLock): Promise<void> {
    if (!(await lock.isAvailable())) return showToast(t("lock.unavailable"), { tone: "warning" });
    if (await lock.authenticate(t("lock.enablePrompt")))
      await setPreferences({ isAppLockEnabled: true });
  }

  return (
    <Section title={t("group")}>
      <ListGroup>
        <SwitchRow
          icon="visibility-off"
          iconTone="neutral"
          title={t("hideAmounts")}
          subtitle={t("hideAmountsHint")}
          value={areAmountsHidden}
          onChange={(value) => void setPreferences({ areAmountsHidden: value })}
        />
        {appLock && (
          <SwitchRow
            icon="fingerprint"
            iconTone="success"
            title={t("lock.title")}
            subtitle={t("lock.hint")}
            value={isAppLockEnabled}
            onChange={(value) =>
              void (value ? enableLock(appLock) : setPreferences({ isAppLockEnabled: false }))
            }
          />
        )}
        {appLock && isAppLockEnabled && (
          <OptionRow
            icon="timer"
            iconTone="neutral"
            label={t("lock.delay")}
            options={APP_LOCK_DELAYS.map((value) => ({ value, label: t(`lock.delays.${value}`) }))}
            value={appLockDelay}
            onChange={(value) => void setPreferences({ appLockDelay: value })}
          />
        )}
      </ListGroup>
    </Section>
  );
}
