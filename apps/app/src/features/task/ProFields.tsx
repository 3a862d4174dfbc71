import { useLingui } from '@lingui/react/macro';
import { allows, FEATURE_TIERS, type Feature } from '@team-gantt/core/rules/plans';
import { useEffect, useState, type RefObject } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { requirePlan, useTier } from '@/data/plan';
import { TIER_NAMES } from '@/i18n/tiers';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { useBoxStyles } from '@/ui/Input';
import { Labelled } from '@/ui/Labelled';
import { Select } from '@/ui/Select';
import { Tag } from '@/ui/Tag';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import type { Target } from './task-edit';
import { searchTasks } from './task-search';
import type { TaskForm } from './use-task-form';

/** The tag of the plan that unlocks the feature, or null if the user has it. */
function useLockTag(feature: Feature) {
  const { t } = useLingui();
  return allows(useTier(), feature) ? null : <Tag label={t(TIER_NAMES[FEATURE_TIERS[feature]])} />;
}

export function ParentField({ form, target: { tree, taskId } }: { form: TaskForm; target: Target }) {
  const { t } = useLingui();
  const { parentId } = form.values;
  function* search(query: string) {
    if (!query) yield { value: null, label: t`None` };
    yield* searchTasks(tree.roots, query, { enter: (id) => id !== taskId });
  }
  return (
    <Select<string | null>
      label={t`Parent task`}
      tag={useLockTag('parents')}
      error={form.pickError.parentId}
      options={search}
      value={parentId}
      valueLabel={parentId === null ? undefined : tree.task(parentId)?.title}
      mayOpen={() => requirePlan('parents')}
      onChange={(id) => form.setParent(id)}
    />
  );
}

export function DescriptionField({ form, input }: { form: TaskForm; input: RefObject<TextInput | null> }) {
  const { t } = useLingui();
  const box = useBoxStyles();
  const tag = useLockTag('descriptions');
  const [justUnlocked, setJustUnlocked] = useState(false);
  useEffect(() => {
    if (justUnlocked) input.current?.focus();
  }, [justUnlocked, input]);
  const unlock = () => requirePlan('descriptions').then(setJustUnlocked);
  const label = t`Description`;
  const invitation = t`Add a description`;

  if (tag && !form.values.description) {
    return (
      <Labelled label={label} tag={tag}>
        <Touchable onPress={unlock} style={[box.box, styles.locked]}>
          <Text tone="muted">{invitation}</Text>
        </Touchable>
      </Labelled>
    );
  }
  return (
    <>
      <Field
        ref={input}
        multiline
        label={label}
        tag={tag}
        placeholder={invitation}
        readOnly={tag !== null}
        value={form.values.description}
        error={form.errorOf('description')}
        onChangeText={(description) => form.edit({ description })}
        onBlur={() => form.commit('description')}
      />
      {tag && <Button label={t`Upgrade to edit`} onPress={unlock} />}
    </>
  );
}

const styles = StyleSheet.create({ locked: { paddingHorizontal: 10 } });
