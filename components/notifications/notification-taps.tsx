import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent, useState } from "react";
import { z } from "zod";

import { useAccount } from "@/hooks/use-account";
import { useAccounts } from "@/hooks/use-accounts";
import { useServices } from "@/hooks/use-services";

interface NotificationTap {
  accountId: string;
  notificationId: string;
}

function parseTap(data: unknown): NotificationTap | undefined {
  return z.object({ accountId: z.string(), notificationId: z.string() }).safeParse(data).data;
}

export interface PendingTap {
  tap?: NotificationTap;
  clearTap: () => void;
}

/** Switches to a tapped notification's account, and holds the tap until its screens are mounted. */
export function usePendingTap(): PendingTap {
  const { notifications } = useServices();
  const runtimes = useAccounts((state) => state.runtimes);
  const switchAccount = useAccounts((state) => state.switchAccount);
  const [tap, setTap] = useState<NotificationTap>();

  const handleTap = useEffectEvent((data: unknown): void => {
    const parsedTap = parseTap(data);
    if (!parsedTap || !runtimes.some(({ account }) => account.id === parsedTap.accountId)) return;
    setTap(parsedTap);
    void switchAccount(parsedTap.accountId);
  });
  useEffect(() => notifications?.subscribeToTaps((data) => handleTap(data)), [notifications]);

  return { tap, clearTap: () => setTap(undefined) };
}

/** Goes beside the account's navigator, and hands a tap for this account to the inbox. */
export function TapNavigator({ tap, clearTap }: PendingTap): null {
  const navigation = useNavigation();
  const { account, engine } = useAccount();
  const notificationId = tap?.accountId === account.id ? tap.notificationId : undefined;

  const openInbox = useEffectEvent((): void => {
    clearTap();
    void engine.syncNow();
    navigation.navigate("Inbox", { notificationId }, { pop: true });
  });
  useEffect(() => {
    if (notificationId !== undefined) openInbox();
  }, [notificationId]);
  return null;
}
