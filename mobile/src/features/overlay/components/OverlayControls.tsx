// The controls for an overlay: style, fields, ink, accent colour and unit.
import { resolveStyle } from "@kilosnap/core/overlay/build-scene";
import {
  overlayAccentSchema,
  overlayFieldsSchema,
  type OverlayOptions,
} from "@kilosnap/core/overlay/options";
import { ACCENT_PALETTES } from "@kilosnap/core/overlay/palette";
import type { RunStats } from "@kilosnap/core/runs/run";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { Chip } from "../../../components/Chip";
import { ChipGroup, UNIT_OPTIONS } from "../../../components/ChipGroup";
import { Row } from "../../../components/Row";
import { SwatchGroup } from "../../../components/SwatchGroup";
import { StyleTray } from "./StyleTray";

const FIELD_LABELS = { distance: "Distance", time: "Time", pace: "Pace", date: "Date" };
const FIELD_NAMES = overlayFieldsSchema.keyof().options;

const ACCENT_LABELS = { volt: "Lime", white: "White", black: "Black", red: "Red", blue: "Blue" };
const ACCENT_OPTIONS = overlayAccentSchema.options.map((value) => ({
  value,
  label: ACCENT_LABELS[value],
  color: ACCENT_PALETTES[value].fill,
}));

/** Below this window width the unit does not fit beside the colours, and joins the scrolling row. */
const MIN_WIDE_LAYOUT_WIDTH = 360;

interface OverlayControlsProps {
  run: RunStats;
  options: OverlayOptions;
  onChange: (options: OverlayOptions) => void;
  /** Side padding inside the scrolling rows, for a parent that has none. */
  inset?: number;
}

export function OverlayControls({ run, options, onChange, inset = 0 }: OverlayControlsProps) {
  const { fields, ink } = options;
  const isWide = useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH;
  const hasInkChoice = ink !== undefined && resolveStyle(run, options.style) === "numbers";
  const rowStyle = { paddingHorizontal: inset };
  const updateOptions = (changes: Partial<OverlayOptions>) => onChange({ ...options, ...changes });

  const unitChips = (
    <ChipGroup
      label="Unit"
      options={UNIT_OPTIONS}
      value={options.unit}
      onChange={(unit) => updateOptions({ unit })}
    />
  );

  return (
    <View>
      <StyleTray run={run} options={options} inset={inset} onSelect={(style) => updateOptions({ style })} />
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <Row style={rowStyle}>
          {FIELD_NAMES.map((name) => (
            <Chip
              key={name}
              role="checkbox"
              label={FIELD_LABELS[name]}
              isChecked={fields[name]}
              onPress={() => updateOptions({ fields: { ...fields, [name]: !fields[name] } })}
            />
          ))}
          {!isWide && unitChips}
          {hasInkChoice && (
            <Chip
              role="checkbox"
              label="Dark text"
              isChecked={ink === "dark"}
              onPress={() => updateOptions({ ink: ink === "dark" ? "light" : "dark" })}
            />
          )}
        </Row>
      </ScrollView>
      <Row justify="space-between" wrap style={rowStyle}>
        <SwatchGroup
          label="Accent colour"
          options={ACCENT_OPTIONS}
          value={options.accent}
          onChange={(accent) => updateOptions({ accent })}
        />
        {isWide && unitChips}
      </Row>
    </View>
  );
}
