import type {PropsWithChildren} from 'react';
import {ScrollView, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {palette} from '@hallkeep/contract';
import {gradients} from '../constants/theme';
import {useDevice} from '../providers/deviceContext';
import {Text} from './common';
import {Logo} from './Logo';
import {Page} from './pages';

const BLOB =
  'M0 0H200C228 46 196 68 166 90C138 110 136 134 116 160C92 192 44 202 0 190Z';

type Props = PropsWithChildren<{heading: string; lead: string}>;

const blob = (
  <View aria-hidden className="absolute left-0 top-0">
    <Svg width={220} height={200}>
      <Path d={BLOB} fill={palette.lavender[20]} />
    </Svg>
  </View>
);

/** The frame of the screens before sign-in. */
export function WelcomePage({heading, lead, children}: Props) {
  const {GradientText} = useDevice();
  return (
    <Page white backdrop={blob}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow justify-center gap-5 p-4 pb-32">
        <View className="items-center gap-2">
          <Logo />
          <View className="mt-3">
            <GradientText colors={gradients.underText}>
              <Text
                role="heading"
                size={30}
                weight="bold"
                tone="purple"
                className="text-center">
                {heading}
              </Text>
            </GradientText>
          </View>
          <Text tone="muted" className="max-w-full text-center">
            {lead}
          </Text>
        </View>
        <View className="w-full max-w-md gap-4 self-center">{children}</View>
      </ScrollView>
    </Page>
  );
}
