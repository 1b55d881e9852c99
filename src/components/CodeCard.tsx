import {Share} from 'react-native';
import {useTask} from '../utils/feedback/useTask';
import {Button, Card, Text} from './common';

interface Props {
  label: string;
  code: string;
  /** Adds a share button that sends this text followed by the code. */
  shareMessage?: string | false;
}

export function CodeCard({label, code, shareMessage}: Props) {
  const {run} = useTask();
  const shareCode = () => Share.share({message: `${shareMessage} ${code}`});
  return (
    <Card className="items-center gap-1 p-4">
      <Text size={14} tone="muted" className="text-center">
        {label}
      </Text>
      <Text selectable size={30} weight="figures">
        {code}
      </Text>
      {!!shareMessage && (
        <Button
          look="link"
          icon="share-variant"
          label="Share"
          onPress={() => run(shareCode)}
        />
      )}
    </Card>
  );
}
