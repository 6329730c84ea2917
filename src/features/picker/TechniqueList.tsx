import { Fragment, type ReactElement, type ReactNode } from 'react';
import { IconTile, ListRow, SectionHeader } from '../../components/ui';
import { TECHNIQUES } from '../../techniques/registry';
import type { Technique, TechniqueGoal } from '../../techniques/types';

const GOAL_TITLES: Record<TechniqueGoal, string> = {
  generate: 'Come up with ideas',
  analyze: 'Think a problem through',
  improve: 'Improve something',
};

interface TechniqueRowProps {
  technique: Technique;
  onPress: () => void;
  /** Replaces the chevron. */
  accessory?: ReactNode;
}

export function TechniqueRow({
  technique,
  onPress,
  accessory,
}: TechniqueRowProps): ReactElement {
  return (
    <ListRow
      leading={<IconTile icon={technique.icon} accent={technique.accent} />}
      title={technique.name}
      subtitle={technique.summary}
      hasChevron={!accessory}
      accessory={accessory}
      onPress={onPress}
    />
  );
}

interface TechniqueListProps {
  onSelect: (technique: Technique) => void;
  renderAccessory?: (technique: Technique) => ReactNode;
}

/** Every technique in the registry, grouped by goal. */
export function TechniqueList({
  onSelect,
  renderAccessory,
}: TechniqueListProps): ReactElement {
  return (
    <>
      {Object.entries(GOAL_TITLES).map(([goal, title]) => (
        <Fragment key={goal}>
          <SectionHeader title={title} />
          {TECHNIQUES.filter(technique => technique.goal === goal).map(
            technique => (
              <TechniqueRow
                key={technique.id}
                technique={technique}
                accessory={renderAccessory?.(technique)}
                onPress={() => onSelect(technique)}
              />
            ),
          )}
        </Fragment>
      ))}
    </>
  );
}
