import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SheetTitle, useOverlay } from '../../components/overlay';
import {
  Banner,
  Button,
  CheckMark,
  IconTile,
  ListRow,
  ScreenFooter,
  ScrollBody,
  SectionHeader,
  SegmentedControl,
} from '../../components/ui';
import {
  CloudSlashIcon,
  EyeSlashIcon,
  HandPointingIcon,
  TimerIcon,
  type Icon,
} from '../../components/ui/icons';
import { TECHNIQUE_RULES } from '../../domain/techniqueRules';
import type { RoundKind } from '../../domain/types';
import { useAppState } from '../../store/hooks';
import { selectEntries, selectFile } from '../../store/selectors';
import type { Technique } from '../../techniques/types';
import { sizes } from '../../theme';
import { canCountIdeas, MIN_VOTE_IDEA_COUNT, ROUND_NAMES } from './roundModel';
import { useStartRound } from './useStartRound';

const KIND_OPTIONS: { kind: RoundKind; icon: Icon; description: string }[] = [
  { kind: 'timer', icon: TimerIcon, description: 'Write against the clock' },
  {
    kind: 'silent',
    icon: EyeSlashIcon,
    description: 'Ideas stay private until time is up',
  },
  {
    kind: 'vote',
    icon: HandPointingIcon,
    description: 'Three votes each, totals at the end',
  },
];
const DURATION_OPTIONS = [2, 5, 8, 10].map(minutes => ({
  value: minutes * 60,
  label: `${minutes} min`,
}));
const GOAL_OPTIONS = [null, 10, 20, 30].map(value => ({
  value,
  label: String(value ?? 'No goal'),
}));

interface StartRoundSheetProps {
  fileId: string;
  technique: Technique;
}

export function StartRoundSheet({
  fileId,
  technique,
}: StartRoundSheetProps): ReactElement {
  const { closeSheet } = useOverlay();
  const [startRound, isStarting] = useStartRound(fileId, closeSheet);
  const [kind, setKind] = useState<RoundKind>('timer');
  const [durationSeconds, setDurationSeconds] = useState(5 * 60);
  const [ideaGoal, setIdeaGoal] = useState<number | null>(null);
  const { isCollaborative, isConnected, entryCount } = useAppState(state => ({
    isCollaborative: selectFile(state, fileId)?.collaborative ?? false,
    isConnected: state.isConnected,
    entryCount: selectEntries(state, fileId).length,
  }));
  const { sharedRoundKinds } = TECHNIQUE_RULES[technique.id];
  const kindOptions = KIND_OPTIONS.filter(
    option => option.kind === 'timer' || sharedRoundKinds.includes(option.kind),
  );
  const needsConnection = isCollaborative && !isConnected;
  const hasGoal = kind !== 'vote' && canCountIdeas(technique.id);

  function findDisabledReason(optionKind: RoundKind): string | undefined {
    if (optionKind !== 'timer' && !isCollaborative) {
      return 'Switch on Collaborative in Share first';
    }
    return optionKind === 'vote' && entryCount < MIN_VOTE_IDEA_COUNT
      ? 'Add at least two ideas first'
      : undefined;
  }

  return (
    <>
      <SheetTitle title="Start a round" />
      <ScrollBody>
        <View role="radiogroup" aria-label="Kind of round">
          {kindOptions.map(option => {
            const disabledReason = findDisabledReason(option.kind);
            const isChecked = option.kind === kind;
            return (
              <ListRow
                key={option.kind}
                role="radio"
                aria-checked={isChecked}
                title={ROUND_NAMES[option.kind]}
                subtitle={disabledReason ?? option.description}
                disabled={disabledReason !== undefined}
                leading={
                  <IconTile
                    icon={option.icon}
                    accent={disabledReason ? undefined : technique.accent}
                  />
                }
                trailing={
                  !disabledReason && <CheckMark isChecked={isChecked} />
                }
                onPress={() => setKind(option.kind)}
              />
            );
          })}
        </View>
        <View style={styles.settings}>
          <SectionHeader title="Time" isFlush />
          <SegmentedControl
            label="Time"
            options={DURATION_OPTIONS}
            value={durationSeconds}
            onChange={setDurationSeconds}
          />
          {hasGoal && (
            <>
              <SectionHeader title="Ideas to aim for" isFlush />
              <SegmentedControl
                label="Ideas to aim for"
                options={GOAL_OPTIONS}
                value={ideaGoal}
                onChange={setIdeaGoal}
              />
            </>
          )}
        </View>
      </ScrollBody>
      <ScreenFooter>
        {needsConnection && (
          <Banner
            severity="warning"
            icon={CloudSlashIcon}
            message="Group rounds need a connection."
          />
        )}
        <Button
          label="Start"
          disabled={needsConnection}
          isBusy={isStarting}
          onPress={() =>
            startRound({
              kind,
              durationSeconds,
              ideaGoal: hasGoal ? ideaGoal : null,
            })
          }
        />
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  settings: { paddingHorizontal: sizes.pageMargin },
});
