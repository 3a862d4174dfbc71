import { useLingui } from '@lingui/react/macro';
import { allows, FEATURE_TIERS, type Feature } from '@team-gantt/core/rules/plans';
import { useEffect, useState, type RefObject } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { requirePlan } from '@/data/plan';
import type { ProjectPlan } from '@/data/project-plan';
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

interface ProFieldProps {
  form: TaskForm;
  plan: ProjectPlan;
  /** The user's role does not allow a change. */
  readOnly: boolean;
}

/** A field whose plan is lacking gets that plan's `tag`. It is `fixed` when no Paywall could open it. */
function useLock(feature: Feature, { plan, readOnly }: ProFieldProps) {
  const { t } = useLingui();
  if (readOnly || allows(plan.tier, feature)) return { tag: null, fixed: readOnly };
  const needed = t(TIER_NAMES[FEATURE_TIERS[feature]]);
  const hint = plan.own ? undefined : t`This follows the project owner’s plan, and needs ${needed}.`;
  return { tag: <Tag label={needed} />, fixed: !plan.own, hint };
}

export function ParentField({ target: { tree, taskId }, ...props }: ProFieldProps & { target: Target }) {
  const { t } = useLingui();
  const { form, plan, readOnly } = props;
  const { tag, fixed, hint } = useLock('parents', props);
  const { parentId } = form.values;
  function* search(query: string) {
    if (!query) yield { value: null, label: t`None` };
    yield* searchTasks(tree.roots, query, { enter: (id) => id !== taskId });
  }
  if (readOnly && parentId === null) return null;
  return (
    <Select<string | null>
      label={t`Parent task`}
      tag={tag}
      hint={hint}
      readOnly={fixed}
      error={form.pickError.parentId}
      options={search}
      value={parentId}
      valueLabel={parentId === null ? undefined : tree.task(parentId)?.title}
      mayOpen={plan.own ? () => requirePlan('parents') : undefined}
      onChange={(id) => form.setParent(id)}
    />
  );
}

export function DescriptionField({ input, ...props }: ProFieldProps & { input: RefObject<TextInput | null> }) {
  const { form, readOnly } = props;
  const { t } = useLingui();
  const box = useBoxStyles();
  const { tag, fixed, hint } = useLock('descriptions', props);
  const [justUnlocked, setJustUnlocked] = useState(false);
  useEffect(() => {
    if (justUnlocked) input.current?.focus();
  }, [justUnlocked, input]);
  const unlock = () => requirePlan('descriptions').then(setJustUnlocked);
  const label = t`Description`;
  const invitation = t`Add a description`;

  if (readOnly && !form.values.description) return null;
  if (tag && !fixed && !form.values.description) {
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
        multiline={!fixed || form.values.description !== ''}
        label={label}
        tag={tag}
        hint={hint}
        placeholder={fixed ? undefined : invitation}
        readOnly={fixed || tag !== null}
        value={form.values.description}
        error={form.errorOf('description')}
        onChangeText={(description) => form.edit({ description })}
        onBlur={() => form.commit('description')}
      />
      {tag && !fixed && <Button label={t`Upgrade to edit`} onPress={unlock} />}
    </>
  );
}

const styles = StyleSheet.create({ locked: { paddingHorizontal: 10 } });
