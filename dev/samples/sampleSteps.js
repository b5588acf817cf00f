import { addSampleCompanies } from './addSampleCompanies';
import { addSampleDocuments } from './addSampleDocuments';
import { addSampleStatistics } from './addSampleStatistics';

/** Content build steps of the development and test packs. Every sample's source name says "Sample". */
export const SAMPLE_STEPS = [addSampleStatistics, addSampleDocuments, addSampleCompanies];
