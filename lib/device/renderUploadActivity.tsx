import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';

import type * as Views from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';

import type { LockScreenContent } from '@/lib/services/lockScreen';

// Globals of the widget extension. Importing them as values would register
// every SwiftUI view in the app at launch, on Android too.
declare const HStack: typeof Views.HStack;
declare const Image: typeof Views.Image;
declare const ProgressView: typeof Views.ProgressView;
declare const Spacer: typeof Views.Spacer;
declare const Text: typeof Views.Text;
declare const VStack: typeof Views.VStack;
declare const activityBackgroundTint: typeof Modifiers.activityBackgroundTint;
declare const font: typeof Modifiers.font;
declare const foregroundStyle: typeof Modifiers.foregroundStyle;
declare const layoutPriority: typeof Modifiers.layoutPriority;
declare const lineLimit: typeof Modifiers.lineLimit;
declare const monospacedDigit: typeof Modifiers.monospacedDigit;
declare const padding: typeof Modifiers.padding;
declare const tint: typeof Modifiers.tint;

export interface UploadActivityProps extends LockScreenContent {
  unsentCount: number;
  colors: Record<'background' | 'text' | 'detail' | 'accent' | 'alert', string>;
}

/**
 * The widget extension evaluates this function's source. It can use its
 * parameters and the globals above, and nothing else from this module.
 */
export function renderUploadActivity(
  props: UploadActivityProps,
  environment: LiveActivityEnvironment
): LiveActivityLayout {
  'widget';
  const { colors, uploads } = props;
  const needsUser = uploads.some((upload) => upload.phase === 'needs_user');
  const icon = (
    <Image
      systemName={needsUser ? 'exclamationmark.triangle.fill' : 'video.fill'}
      size={14}
      color={needsUser ? colors.alert : colors.accent}
    />
  );
  const rows = uploads.map((upload) => (
    <VStack
      key={upload.videoId}
      spacing={3}
    >
      <HStack modifiers={[lineLimit(1)]}>
        <Text
          modifiers={[
            font({ size: 14, weight: 'semibold' }),
            foregroundStyle(colors.text),
          ]}
        >
          {upload.title}
        </Text>
        <Spacer />
        <Text
          modifiers={[
            font({ size: 13 }),
            monospacedDigit(),
            layoutPriority(1),
            foregroundStyle(
              upload.phase === 'needs_user' ? colors.alert : colors.detail
            ),
          ]}
        >
          {upload.statusText}
        </Text>
      </HStack>
      <ProgressView
        value={upload.progress}
        modifiers={[tint(colors.accent)]}
      />
    </VStack>
  ));
  const content = (
    <VStack
      alignment="leading"
      spacing={8}
    >
      <HStack spacing={6}>
        {icon}
        <Text
          modifiers={[
            font({ size: 13, weight: 'semibold' }),
            foregroundStyle(colors.accent),
          ]}
        >
          {environment.isStale ? props.staleText : props.summary}
        </Text>
      </HStack>
      <VStack spacing={8}>{rows}</VStack>
    </VStack>
  );

  return {
    banner: (
      <VStack
        modifiers={[
          padding({ all: 14 }),
          activityBackgroundTint(colors.background),
        ]}
      >
        {content}
      </VStack>
    ),
    compactLeading: icon,
    compactTrailing: (
      <Text modifiers={[foregroundStyle(colors.accent)]}>
        {String(props.unsentCount)}
      </Text>
    ),
    minimal: icon,
    expandedBottom: content,
  };
}
