import {Share} from 'react-native';
import {useTask} from '../utils/feedback/useTask';
import {Button, Card, Text} from './common';

interface Props {
  label: string;
  code: string;
  /** The smaller size fits a long code on one line. */
  size?: 16 | 30;
  /** Adds a share button that sends this text followed by the code. */
  shareMessage?: string | false;
}

export function CodeCard({label, code, size = 30, shareMessage}: Props) {
  const {run} = useTask();
  const shareCode = () => Share.share({message: `${shareMessage} ${code}`});
  return (
    <Card
      className={`items-center gap-1 px-4 pt-4 ${shareMessage ? 'pb-1' : 'pb-4'}`}>
      <Text size={14} tone="muted" className="text-center">
        {label}
      </Text>
      <Text selectable size={size} weight="figures">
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
