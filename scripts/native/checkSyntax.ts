import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import {parse, registerDynamicLanguage, type SgNode} from '@ast-grep/napi';
import {readPlist, validateXml} from './commands';
import {listFiles, readText} from './files';
import {ANDROID_MAIN_DIRECTORY, IOS_SOURCE_DIRECTORIES} from './paths';

const DIRECTORIES = [ANDROID_MAIN_DIRECTORY, ...IOS_SOURCE_DIRECTORIES, 'ios/Awwab.xcodeproj'];

registerDynamicLanguage({kotlin, swift});

/** The parser recovers from an error with an ERROR node, or with an empty node for a missing token. */
function listErrorNodes(node: SgNode): SgNode[] {
  const isError = node.kind() === 'ERROR' || node.text() === '';
  return isError ? [node] : node.children().flatMap(listErrorNodes);
}

export function listSyntaxErrors(filePath: string, source: string): string[] {
  const root = parse(filePath.endsWith('.kt') ? 'kotlin' : 'swift', source).root();
  return listErrorNodes(root).map(
    node => `${filePath}:${node.range().start.line + 1}: syntax error`,
  );
}

export function checkSyntax(): string[] {
  listFiles(DIRECTORIES, /\.(xml|storyboard|xcscheme)$/).forEach(validateXml);
  listFiles(DIRECTORIES, /\.(plist|entitlements|xcprivacy)$/).forEach(readPlist);
  return listFiles(DIRECTORIES, /\.(kt|swift)$/).flatMap(filePath =>
    listSyntaxErrors(filePath, readText(filePath)),
  );
}
