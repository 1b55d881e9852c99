import {useState} from 'react';
import {View} from 'react-native';
import {MAX_MESSAGE_LENGTH, routes} from '@hallkeep/contract';
import {useWrite} from '../../store/queries';
import {ActionIconButton, Input} from '../common';
import {DiscardGuard} from '../pages/DiscardGuard';

export function MessageComposer({personId}: {personId: string}) {
  const sendMessage = useWrite(routes.sendMessage, {keyByContent: true});
  const [text, setText] = useState('');
  const hasText = text.trim() !== '';

  async function sendDraft() {
    await sendMessage({id: personId, body: {text}});
    // Keeps anything typed while the request was in flight.
    setText(current => current.replace(text, ''));
  }

  return (
    <View className="flex-row items-end gap-2 px-4 pb-3 pt-2">
      <View className="min-h-12 flex-1 flex-row rounded-input border border-edge bg-white">
        <Input
          multiline
          aria-label="Message"
          placeholder="Write a message"
          maxLength={MAX_MESSAGE_LENGTH}
          value={text}
          onChangeText={setText}
          className="max-h-32"
        />
      </View>
      <ActionIconButton
        filled
        icon="send"
        label="Send"
        disabled={!hasText}
        onPress={sendDraft}
      />
      <DiscardGuard isDirty={hasText} />
    </View>
  );
}
