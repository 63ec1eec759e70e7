import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Banner, Card, Divider, KeyValue, QueryState, Text } from "@/components/ui";
import { FONT_FAMILIES } from "@/constants/theme";
import { useFormat } from "@/hooks/use-format";
import { useAppearance } from "@/hooks/use-theme";
import { listCompactBlocks, type CompactBlock } from "@/lib/documents/compact-blocks";
import { getHeading, type DocumentContent } from "@/lib/documents/content";
import { loadDocument, type RecordSource } from "@/lib/documents/load-document";
import { useLedgerQuery } from "@/lib/queries";

/** Figures longer than this no longer fit a 320 pt screen at the display size. */
const MAX_LARGE_FIGURE_LENGTH = 12;

function PreviewBlock({ block }: { block: CompactBlock }): ReactElement {
  const { fittingFontScale } = useAppearance();
  switch (block.type) {
    case "amount":
      return (
        <View>
          <Text
            variant={block.figure.length > MAX_LARGE_FIGURE_LENGTH ? "title" : "display"}
            align="center"
            maxFontSizeMultiplier={fittingFontScale}
            style={{ fontFamily: FONT_FAMILIES.latin.heading, fontVariant: ["tabular-nums"] }}
          >
            {block.figure}
            <Text variant="small" tone="muted" style={{ lineHeight: undefined }}>
              {` ${block.currency}`}
            </Text>
          </Text>
          <Text variant="caption" tone="muted" align="center">
            {block.words}
          </Text>
        </View>
      );
    case "paragraph":
      return <Text variant="caption">{block.text}</Text>;
    case "fields":
      return (
        <>
          {block.title !== undefined && <Text variant="label">{block.title}</Text>}
          {block.fields.map(({ label, value, isEmphasized }, index) => (
            <KeyValue
              key={index}
              label={label}
              value={
                isEmphasized ? (
                  <Text variant="subheading" align="end" className="max-w-full">
                    {value}
                  </Text>
                ) : (
                  value
                )
              }
            />
          ))}
        </>
      );
  }
}

function PreviewCard({ content }: { content: DocumentContent }): ReactElement {
  const { joinParts } = useFormat();
  return (
    <Card testID="document-preview" className="w-full max-w-md self-center p-4">
      <View>
        <Text variant="subheading" align="center">
          {content.letterhead.name}
        </Text>
        <Text variant="caption" tone="muted" align="center">
          {joinParts(getHeading(content), content.dateLine)}
        </Text>
      </View>
      {content.stamp !== undefined && <Banner tone="warning" message={content.stamp} />}
      {listCompactBlocks(content.blocks).map((block, index) => (
        <Fragment key={index}>
          <Divider dashed />
          <PreviewBlock block={block} />
        </Fragment>
      ))}
    </Card>
  );
}

/** The document on screen, with the content that printing and sharing send. */
export function DocumentPreview({ source }: { source: RecordSource }): ReactElement {
  const { t, i18n } = useTranslation("printing");
  const query = useLedgerQuery(["document", source, i18n.language], (ledger) =>
    loadDocument(ledger, i18n, source),
  );
  return (
    <QueryState query={query}>
      {(result) =>
        result.ok ? (
          <PreviewCard content={result.value} />
        ) : (
          <Banner tone="warning" message={t(`failures.${result.error.code}`)} />
        )
      }
    </QueryState>
  );
}
