import assert from 'node:assert/strict';
import path from 'node:path';
import {listFiles, readText, readXmlElements} from './projectFiles';

// Excludes the resources of Android (@android:) and AppCompat (abc_).
const XML_REFERENCE_PATTERN = /^@\w+\/(?!abc_)/;
const KOTLIN_REFERENCE_PATTERN = /\bR\.(\w+)\.(\w+)/g;
const JAVASCRIPT_REFERENCES = ['@drawable/ic_notification'];

/** Returns the resources that `filePath` defines, each as `@type/name`. */
function listDefinitions(filePath) {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  if (resourceType !== 'values') {
    return [`@${resourceType}/${path.parse(filePath).name}`];
  }
  return readXmlElements(filePath)
    .filter(({parent}) => parent.name === 'resources')
    .map(({name, attributes}) => `@${name}/${attributes.name}`);
}

function listXmlReferences(filePath) {
  return readXmlElements(filePath)
    .flatMap(({attributes, text}) => [...Object.values(attributes), text])
    .filter(value => XML_REFERENCE_PATTERN.test(value));
}

function listKotlinReferences(filePath) {
  return [...readText(filePath).matchAll(KOTLIN_REFERENCE_PATTERN)].map(
    ([, resourceType, name]) => `@${resourceType}/${name}`,
  );
}

/** Checks that every XML file parses and every referenced resource exists. */
export function checkAndroidResources(projectRoot) {
  const sourceDirectory = path.join(projectRoot, 'android/app/src/main');
  const resourcePaths = listFiles(path.join(sourceDirectory, 'res'));
  const definitions = resourcePaths.flatMap(listDefinitions);
  const references = [
    ...listFiles(sourceDirectory, '.xml').flatMap(listXmlReferences),
    ...listFiles(sourceDirectory, '.kt').flatMap(listKotlinReferences),
    ...JAVASCRIPT_REFERENCES,
  ];
  for (const reference of references) {
    assert(definitions.includes(reference), `${reference} is not defined`);
  }
}
