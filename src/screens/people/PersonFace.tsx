import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Face } from '../../components/players/Face';
import type { Person } from '../../engine/people';
import { faceOf, usePeople } from '../../stores/people';

interface Props {
  person: Person;
  size: number;
  style?: StyleProp<ViewStyle>;
}

export function PersonFace({ person, ...look }: Props): ReactElement {
  const photoId = usePeople((people) => faceOf(person, people));
  return <Face name={person.name} seat={0} photoId={photoId} {...look} />;
}
