import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/UI/buttons/Button';
import { RadioGroup } from '../../../components/UI/forms/RadioGroup';
import { Card } from '../../../components/UI/layout/Card';
import type { Answers, Question } from '../../../core/files/questions';
import { useShowMore } from '../useShowMore';

type Props = { questions: Question[]; answers: Answers; onChange: (answers: Answers) => void };

export function Questions({ questions, answers, onChange }: Props): ReactElement {
  const { shown, moreButton } = useShowMore(questions, 10, 'Show more questions');
  const openWords = questions.filter(({ id }) => id.startsWith('word:') && !answers[id]);

  function handleSkipWords(): void {
    onChange({ ...answers, ...Object.fromEntries(openWords.map(({ id }) => [id, 'skip'])) });
  }

  return (
    <>
      {shown.map(({ id, text, options }) => (
        <Card key={id} title={text} style={styles.card}>
          <RadioGroup
            label={text}
            look="chips"
            options={options}
            value={answers[id] ?? null}
            onChange={(answer) => onChange({ ...answers, [id]: answer })}
          />
        </Card>
      ))}
      {moreButton}
      {openWords.length > 2 && (
        <Button
          label={`Skip the ${openWords.length} unanswered words`}
          look="plain"
          small
          onPress={handleSkipWords}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: 6 } });
