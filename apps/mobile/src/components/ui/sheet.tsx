import type { ReactNode } from 'react';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useId, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { takeBackButton } from '@/lib/back-button';
import { outOfReach, takeFocus } from '@/lib/focus';
import { t } from '@/lib/i18n';
import { Button, IconButton } from './button';
import { InSheetContext } from './in-sheet';
import { OpenSheet, useIsInFront } from './open-sheets';
import { Text } from './text';
import { TouchCover } from './touchable';

function TitleBar({ title, onClose }: { title: string; onClose: () => void }) {
  const headingRef = useRef<View>(null);
  useEffect(() => takeFocus(headingRef.current!), []);
  return (
    <View className="flex-row items-center">
      <View ref={headingRef} accessible role="heading" aria-level={2} className="flex-1 web:outline-none">
        <Text variant="title">{title}</Text>
      </View>
      <IconButton icon="x" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const QUESTIONS = {
  edited: { title: 'common.discardTitle', help: 'common.discardHelp', yes: 'common.discard', no: 'common.keepEditing' },
  inDoubt: { title: 'common.doubtTitle', help: 'common.doubtHelp', yes: 'common.closeAnyway', no: 'common.stay' },
} as const;

type CloseQuestionProps = { words: typeof QUESTIONS[keyof typeof QUESTIONS]; onYes: () => void; onNo: () => void };

function CloseQuestion({ words, onYes, onNo }: CloseQuestionProps) {
  return (
    <>
      <Text tone="muted">{t(words.help)}</Text>
      <Button variant="danger" label={t(words.yes)} onPress={onYes} />
      <Button variant="secondary" label={t(words.no)} onPress={onNo} />
    </>
  );
}

type SheetProps = {
  title: string;
  onClose: () => void;
  /** While it holds changes, it can't be swiped away, and any other way of closing it asks first. */
  edited?: boolean;
  /** For content with vertical gestures of its own. */
  fixed?: boolean;
  children: ReactNode;
};

/** Open while it is mounted. Its children get their screen's navigation, but no context that the screen provides. */
export function Sheet({ title, onClose, edited = false, fixed = false, children }: SheetProps) {
  const { bottom } = useSafeAreaInsets();
  const id = useId();
  const inFront = useIsInFront(id);
  const [inDoubt, setInDoubt] = useState(false);
  const [asked, setAsked] = useState<CloseQuestionProps['words']>();
  const question = inDoubt ? QUESTIONS.inDoubt : edited && QUESTIONS.edited;
  // An answer that comes meanwhile ends the question, and shows.
  if (asked && asked !== question)
    setAsked(undefined);
  const shownTitle = asked ? t(asked.title) : title;

  function askToClose() {
    if (!question)
      return onClose();
    Keyboard.dismiss();
    setAsked(asked ? undefined : question);
  }
  const onBack = useEffectEvent(askToClose);
  useEffect(() => takeBackButton(() => onBack()), []);

  return (
    <OpenSheet
      id={id}
      fixed={fixed}
      backdrop={<TouchCover className="bg-scrim" onPress={askToClose} />}
      onSwipedAway={question ? undefined : onClose}
    >
      <View
        role="dialog"
        aria-label={shownTitle}
        // React Native drops a view that only lays out, and its escape handler with it.
        collapsable={false}
        onAccessibilityEscape={askToClose}
        className="w-full max-w-140 gap-4 self-center px-4"
        style={{ paddingBottom: bottom + 20 }}
        {...outOfReach(!inFront)}
      >
        <TitleBar key={asked?.title} title={shownTitle} onClose={askToClose} />
        {asked && <CloseQuestion words={asked} onYes={onClose} onNo={() => setAsked(undefined)} />}
        <NavigationContext value={use(NavigationContext)}>
          <NavigationRouteContext value={use(NavigationRouteContext)}>
            <InSheetContext value={setInDoubt}>
              <View className={asked ? 'hidden' : 'gap-4'}>{children}</View>
            </InSheetContext>
          </NavigationRouteContext>
        </NavigationContext>
      </View>
    </OpenSheet>
  );
}
