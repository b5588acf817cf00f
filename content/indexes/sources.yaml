# The `sources` rows of the indexes. Titles and links are model-transcribed from the publishers' pages.
retrieved: '2027-01-11'
committees:
  public_works:
    id: public-works-papers
    en: Public Works Subcommittee papers
    zhHant: 工務小組委員會文件
    url: https://www.legco.gov.hk/en/legco-business/committees/public-works-subcommittee.html
  housing_panel:
    id: housing-panel-papers
    en: Panel on Housing papers
    zhHant: 房屋事務委員會文件
    url: https://www.legco.gov.hk/general/english/panels/yr16-20/hg.htm
linkLists:
  - id: standard-contract-links
    en: Links to standard contracts
    zhHant: 標準合約連結
    fileName: standard-contracts.csv
  - id: guidance-links
    en: Links to practice notes and circulars
    zhHant: 作業備考及通告連結
    fileName: guidance.csv
