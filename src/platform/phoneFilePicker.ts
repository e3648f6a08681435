import { File } from "expo-file-system";
import type { PickedFile } from "./services";

export async function pickPhoneFile(): Promise<PickedFile | null> {
  const { result } = await File.pickFileAsync({ multipleFiles: false });
  return result;
}
