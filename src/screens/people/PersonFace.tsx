import type { ReactElement } from 'react';
import { Face } from '../../components/players/Face';
import type { Person } from '../../engine/people';
import { faceOf, usePeople } from '../../stores/people';

export function PersonFace({ person, size }: { person: Person; size: number }): ReactElement {
  const photoId = usePeople((people) => faceOf(person, people));
  return <Face name={person.name} seat={0} photoId={photoId} size={size} />;
}
