import {useState} from 'react';
import {View} from 'react-native';
import {formatOptionLabels, getChosenOptions, routes} from '@hallkeep/contract';
import type {Poll} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {ActionButton, Card, OptionRow, Section, Text} from '../common';

export function BallotSection({poll}: {poll: Poll}) {
  const castBallot = useWrite(routes.castBallot);
  // Component state only: the choice must never reach the persisted store.
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const isMultiple = poll.seats > 1;
  const isAtLimit = isMultiple && selectedIds.length === poll.seats;
  const selectedOptions = getChosenOptions(poll, selectedIds);

  function toggleOption(optionId: string) {
    if (!isMultiple) {
      setSelectedIds([optionId]);
    } else if (selectedIds.includes(optionId)) {
      setSelectedIds(selectedIds.filter(id => id !== optionId));
    } else {
      setSelectedIds([...selectedIds, optionId]);
    }
  }

  const submitBallot = (optionIds: string[]) =>
    castBallot({id: poll.id, body: {optionIds}});

  return (
    <Section title={isMultiple ? `Choose up to ${poll.seats}` : 'Choose one'}>
      <Card>
        <View
          role={isMultiple ? 'group' : 'radiogroup'}
          aria-label="Options"
          className="gap-2">
          {poll.options.map(({id, label}) => (
            <OptionRow
              key={id}
              role={isMultiple ? 'checkbox' : 'radio'}
              label={label}
              isSelected={selectedIds.includes(id)}
              disabled={isAtLimit && !selectedIds.includes(id)}
              onPress={() => toggleOption(id)}
            />
          ))}
        </View>
        <Text size={14} tone="muted">
          {poll.anonymous
            ? 'Nobody using Hallkeep can see what you choose.'
            : 'The office will see what you chose once voting closes.'}
        </Text>
        <ActionButton
          label="Cast ballot"
          disabled={selectedIds.length === 0}
          confirm={{
            title: 'Cast your ballot?',
            message: `You chose: ${formatOptionLabels(selectedOptions)}. A ballot cannot be changed.`,
          }}
          done="Ballot cast"
          onPress={() => submitBallot(selectedIds)}
        />
        <ActionButton
          label="Abstain"
          look="link"
          confirm={{
            title: 'Abstain?',
            message:
              'You count toward the turnout and choose no option. You cannot vote afterwards.',
          }}
          done="Abstention recorded"
          onPress={() => submitBallot([])}
        />
      </Card>
    </Section>
  );
}
