import { Album } from 'expo-media-library';

/** Android marks no picture as a screenshot. Its folder's name does, in the vendor's or the user's words. */
const SCREENSHOT_FOLDER =
  /^(?:screen[ _-]?(?:shot|capture)s?|scroll ?capture|smart ?capture|long ?shots?|capture\+|capturas? de (?:pantalla|tela|ecrã)|captures? d['’ ]?[ée]cran|bildschirmfotos?|schermate|スクリーンショット|(?:屏幕|螢幕|长|長)?截[屏图圖]|螢幕擷取畫面|스크린샷|화면 ?캡처)$/i;

export const isScreenshotFolder = (title: string): boolean =>
  SCREENSHOT_FOLDER.test(title.normalize().trim());

/** Each folder's title by its id. The library answers with a row for every file, and titles repeat. */
export async function listFolders(): Promise<Map<string, string>> {
  return new Map((await Album.getAlbumsMetadata()).map(({ id, title }) => [id, title ?? '']));
}
