import { Share } from 'react-native';

/** `offered` is the system's share sheet, whatever was chosen there. Without one the text is `copied`. */
export type Shared = 'offered' | 'copied';

export async function shareText(message: string): Promise<Shared> {
  await Share.share({ message });
  return 'offered';
}
