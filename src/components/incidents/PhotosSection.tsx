import {useState} from 'react';
import {View} from 'react-native';
import {Section, Sheet, StoredImage} from '../common';

export function PhotosSection({urls}: {urls: string[]}) {
  const [enlargedUrl, setEnlargedUrl] = useState<string>();
  return (
    <Section title="Photos">
      <View className="flex-row flex-wrap gap-2">
        {urls.map((url, index) => (
          <StoredImage
            key={url}
            url={url}
            label={`Photo ${index + 1}`}
            className="h-28 w-28 rounded-card"
            onPress={() => setEnlargedUrl(url)}
          />
        ))}
      </View>
      {!!enlargedUrl && (
        <Sheet tall title="Photo" onClose={() => setEnlargedUrl(undefined)}>
          <StoredImage
            url={enlargedUrl}
            label="Enlarged photo"
            resizeMode="contain"
            className="m-4 flex-1 rounded-card"
          />
        </Sheet>
      )}
    </Section>
  );
}
