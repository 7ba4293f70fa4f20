import sources from '../../../content/sources.json';

export default Object.fromEntries(sources.map(({ id, statement }) => [id, statement]));
