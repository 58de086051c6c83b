import { appendFileSync, cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createFakeReporter } from '../test/builders/catalogueFixtures';
import { createTemporaryDirectory } from '../test/temporaryDirectory';
import { readCuratedContent } from './curated/curatedContent';
import { CONTENT_DIRECTORY } from './directories';
import { generateSnapshot } from './generateSnapshot';
import { SOURCE_FILE_NAMES } from './sources/sourceFiles';

const content = readCuratedContent(CONTENT_DIRECTORY);

/** Creates a project with the real content and an empty mirror. */
function createProject() {
  const rootDirectory = createTemporaryDirectory();
  const resolvePath = (relativePath: string) => path.join(rootDirectory, relativePath);
  cpSync(CONTENT_DIRECTORY, resolvePath('content'), { recursive: true });
  mkdirSync(resolvePath('mirror'));
  writeFileSync(resolvePath('tool.ts'), '');

  return {
    resolvePath,
    readOutput: (fileName: string) => readFileSync(resolvePath(`generated/${fileName}`), 'utf8'),
    async runBuild(overrides = {}) {
      const reporter = createFakeReporter();
      const options = {
        contentDirectory: resolvePath('content'),
        outputDirectory: resolvePath('generated'),
        cacheDirectory: resolvePath('cache'),
        sourceOrigin: { mirrorDirectory: resolvePath('mirror') },
        toolFilePaths: [resolvePath('tool.ts')],
        onlyIfStale: true,
        allowMissingSources: true,
        ...overrides,
      };
      await generateSnapshot(options, reporter);
      return reporter.messages.join('\n');
    },
  };
}

describe('a build without sources', () => {
  let project;
  let log;

  beforeAll(async () => {
    project = createProject();
    log = await project.runBuild();
  });

  it('names each missing source', () => {
    expect(content.sources.filter(({ fileName }) => !log.includes(fileName))).toEqual([]);
  });

  it('reports no conflict of a tour with the absent opening hours', () => {
    expect(log).not.toContain('has unknown hours');
  });

  it('has the daily works in their curated order', () => {
    const workIds = project.readOutput('snapshot.ts').match(/(?<="id":")nb-\d+/g);

    expect(workIds).toEqual(content.dailyWorks.map(({ id }) => id));
  });

  it('has each featured work once', () => {
    const works = JSON.parse(project.readOutput('works-0.snapshot'));

    const paintingIds = works.map(({ id }) => id).filter((id) => !id.startsWith('nb-'));

    expect(paintingIds.sort()).toEqual(content.featuredWorks.map(({ id }) => id).sort());
  });

  it('has the place of each Swiss holder of a featured work', () => {
    const holderIds = content.featuredWorks.map((work) => work.institutionId);
    const expectedIds = content.institutionTable.institutions
      .filter(({ id }) => holderIds.includes(id))
      .flatMap(({ placeId }) => placeId ?? []);

    const places = JSON.parse(project.readOutput('places-0.snapshot'));

    expect(places.map(({ id }) => id)).toEqual(expect.arrayContaining(expectedIds));
  });

  it('has the artists of the daily works', () => {
    const expectedIds = content.dailyWorks.flatMap((work) => work.artistIds);

    const artists = JSON.parse(project.readOutput('artists-0.snapshot'));

    expect(artists.map(({ id }) => id)).toEqual(expect.arrayContaining(expectedIds));
  });

  it('is deterministic', async () => {
    const otherProject = createProject();

    await otherProject.runBuild();

    expect(otherProject.readOutput('snapshot.ts')).toBe(project.readOutput('snapshot.ts'));
  });

  it('is skipped while its inputs are unchanged', async () => {
    expect(await project.runBuild()).toContain('is up to date');
  });

  it('fails and keeps the output when missing sources are not allowed', async () => {
    const previousModule = project.readOutput('snapshot.ts');

    await expect(project.runBuild({ allowMissingSources: false })).rejects.toThrow(
      SOURCE_FILE_NAMES.gugelmann,
    );

    expect(project.readOutput('snapshot.ts')).toBe(previousModule);
  });
});

it.each([
  ['tool.ts', '\n'],
  ['content/artists.json', '\n'],
  [`mirror/${SOURCE_FILE_NAMES.sikart}`, '{ "result": { "records": [] } }'],
])('rebuilds after a change of %s', async (relativePath, appendedText) => {
  const project = createProject();
  await project.runBuild();
  appendFileSync(project.resolvePath(relativePath), appendedText);

  expect(await project.runBuild()).toContain('Wrote');
});
