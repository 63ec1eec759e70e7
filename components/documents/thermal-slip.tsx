import { Fragment, useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { Image, PixelRatio, StyleSheet, Text, View, type TextStyle } from "react-native";
import { useTextAlign, type TextAlignment } from "@/components/ui/text";
import { FONT_FAMILIES } from "@/constants/theme";
import { listCompactBlocks, type CompactBlock } from "@/lib/documents/compact-blocks";
import { getHeading, type DocumentContent } from "@/lib/documents/content";
import { useDirection } from "@/hooks/use-theme";

/** In printer dots, of which there are eight to a millimeter. */
const FONT_SIZES = { small: 19, body: 22, heading: 28, figure: 44 };
const LOGO_SIZE = 128;
const GAP = 10;
const RULE_THICKNESS = 2;
const MAX_LARGE_FIGURE_LENGTH = 12;

/** One dot is laid out as one device pixel, so that the capture needs no resampling. */
function convertDots(dotCount: number): number {
  return dotCount / PixelRatio.get();
}

interface SlipTextProps {
  children: string;
  size?: keyof typeof FONT_SIZES;
  isBold?: boolean;
  align?: TextAlignment;
  style?: TextStyle;
}

function SlipText({
  children,
  size = "body",
  isBold,
  align = "center",
  style,
}: SlipTextProps): ReactElement {
  const textStyle: TextStyle = {
    color: "black",
    // The regular weight is too thin for a thermal head.
    fontFamily: FONT_FAMILIES.arabic[isBold ? "heading" : "medium"],
    fontSize: convertDots(FONT_SIZES[size]),
    lineHeight: convertDots(Math.round(FONT_SIZES[size] * 1.55)),
    textAlign: useTextAlign(align),
    writingDirection: useDirection(),
  };
  return (
    <Text allowFontScaling={false} style={[textStyle, style]}>
      {children}
    </Text>
  );
}

function Rule(): ReactElement {
  const size = { height: convertDots(RULE_THICKNESS), marginVertical: convertDots(GAP) };
  return <View style={[styles.rule, size]} />;
}

function SlipBlock({ block }: { block: CompactBlock }): ReactElement {
  switch (block.type) {
    case "amount":
      return (
        <>
          <SlipText
            size={block.figure.length > MAX_LARGE_FIGURE_LENGTH ? "heading" : "figure"}
            isBold
          >
            {`${block.figure} ${block.currency}`}
          </SlipText>
          <SlipText size="small">{block.words}</SlipText>
        </>
      );
    case "paragraph":
      return <SlipText size="small">{block.text}</SlipText>;
    case "fields":
      return (
        <>
          {block.title !== undefined && <SlipText isBold>{block.title}</SlipText>}
          {block.fields.map(({ label, value, isEmphasized }, index) => (
            <View key={index} style={[styles.field, { columnGap: convertDots(GAP) }]}>
              <SlipText align="start" isBold={isEmphasized} style={styles.label}>
                {label}
              </SlipText>
              <SlipText align="end" isBold={isEmphasized} style={styles.value}>
                {value}
              </SlipText>
            </View>
          ))}
        </>
      );
  }
}

interface ThermalSlipProps {
  content: DocumentContent;
  dotCount: number;
  /** Called once, with the view to capture, when it is laid out and its logo has loaded. */
  onReady: (view: View) => void;
}

/** The document in black on white at the printer's resolution, hidden from the user. */
export function ThermalSlip({ content, dotCount, onReady }: ThermalSlipProps): ReactElement {
  const { name, contactLines, logo, footer } = content.letterhead;
  const viewRef = useRef<View>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const [isLogoPending, setIsLogoPending] = useState(logo !== null);
  const handleReady = useEffectEvent(onReady);

  useEffect(() => {
    if (isLaidOut && !isLogoPending && viewRef.current) handleReady(viewRef.current);
  }, [isLaidOut, isLogoPending]);

  return (
    <View aria-hidden style={styles.hiddenLayer}>
      <View
        ref={viewRef}
        testID="thermal-slip"
        // Android would otherwise flatten the view away, leaving nothing to capture.
        collapsable={false}
        onLayout={() => setIsLaidOut(true)}
        style={[
          styles.paper,
          {
            width: convertDots(dotCount),
            paddingHorizontal: convertDots(GAP / 2),
            paddingVertical: convertDots(GAP),
          },
        ]}
      >
        {logo !== null && (
          <Image
            source={{ uri: logo }}
            resizeMode="contain"
            fadeDuration={0}
            onLoadEnd={() => setIsLogoPending(false)}
            style={{ height: convertDots(LOGO_SIZE) }}
          />
        )}
        <SlipText size="heading" isBold>
          {name}
        </SlipText>
        {contactLines.map((line, index) => (
          <SlipText key={index} size="small">
            {line}
          </SlipText>
        ))}
        <Rule />
        <SlipText isBold>{getHeading(content)}</SlipText>
        <SlipText>{content.dateLine}</SlipText>
        {content.stamp !== undefined && (
          <>
            <Rule />
            <SlipText size="heading" isBold>
              {content.stamp}
            </SlipText>
          </>
        )}
        {listCompactBlocks(content.blocks).map((block, index) => (
          <Fragment key={index}>
            <Rule />
            <SlipBlock block={block} />
          </Fragment>
        ))}
        <Rule />
        {footer !== null && <SlipText size="small">{footer}</SlipText>}
        <SlipText size="small">{content.disclaimer}</SlipText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hiddenLayer: {
    position: "absolute",
    inset: 0,
    opacity: 0,
    overflow: "hidden",
    pointerEvents: "none",
  },
  paper: { position: "absolute", backgroundColor: "white" },
  rule: { backgroundColor: "black" },
  field: { flexDirection: "row", flexWrap: "wrap" },
  label: { maxWidth: "100%" },
  value: { flexGrow: 1, maxWidth: "100%" },
});
