import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { NewsCard } from "@/components/news/news-card";
import { NewsFormSheet } from "@/components/news/news-form-sheet";
import { ListScreen } from "@/components/ui";
import { useAccountNames } from "@/hooks/use-account-names";
import { usePageLimit } from "@/hooks/use-page-limit";
import { usePermission } from "@/hooks/use-permission";
import { useSyncNow } from "@/hooks/use-sync-status";
import { useNewsList } from "@/lib/queries/news";

/** The merchant's sent list, and the customer's feed. */
export function NewsScreen(): ReactElement {
  const { t } = useTranslation("news");
  const { shopName } = useAccountNames();
  const canPublish = usePermission("publishNews");
  const syncNow = useSyncNow();
  const [isComposing, setIsComposing] = useState(false);
  const { limit, loadMore } = usePageLimit("news");
  const query = useNewsList({ limit });
  const composeAction = { label: t("compose"), onPress: () => setIsComposing(true) };

  return (
    <ListScreen
      title={t("title")}
      subtitle={canPublish ? t("subtitle") : shopName}
      leading={canPublish ? "back" : "none"}
      query={query}
      getKey={(news) => news.id}
      renderItem={(news) => <NewsCard news={news} />}
      empty={{
        icon: "campaign",
        title: t("empty.title"),
        message: t(canPublish ? "empty.merchantMessage" : "empty.customerMessage"),
        action: canPublish ? composeAction : undefined,
      }}
      fab={canPublish && Boolean(query.data?.length) && composeAction}
      onRefresh={syncNow}
      onEndReached={() => loadMore(query.data?.length)}
    >
      {isComposing && <NewsFormSheet onClose={() => setIsComposing(false)} />}
    </ListScreen>
  );
}
