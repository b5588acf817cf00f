- en: Buildings Ordinance
  zh: 建築物條例
  abbreviations: [BO]
  synonyms: [Cap. 123]
  definition: The law that controls the planning, design, construction and safety of private buildings in Hong Kong.
  definitionZh: 規管香港私人建築物的規劃、設計、建造及安全的法例。
  related: [building-authority, authorized-person, building-works]
- en: Buildings Department
  zh: 屋宇署
  abbreviations: [BD]
  definition: The government department that approves plans for private buildings, monitors their construction and acts against dangerous or unauthorized works.
  definitionZh: 審批私人建築物圖則、監察施工，並對危險或違例工程執法的政府部門。
  related: [building-authority, buildings-ordinance]
- en: Building Authority
  zh: 建築事務監督
  abbreviations: [BA]
  chapter: "123"
  definition: The statutory office, held by the Director of Buildings, that exercises the powers of the Buildings Ordinance.
  definitionZh: 由屋宇署署長出任、行使《建築物條例》權力的法定職位。
  related: [director-of-buildings, buildings-department]
- en: Director of Buildings
  zh: 屋宇署署長
  abbreviations: [DB]
  definition: The head of the Buildings Department, who is also the Building Authority.
  definitionZh: 屋宇署的首長，同時是建築事務監督。
  related: [building-authority, buildings-department]
- en: Housing Department
  zh: 房屋署
  abbreviations: [HD]
  zhSynonyms: [房署]
  definition: The executive arm of the Housing Authority, which builds and manages public housing.
  definitionZh: 房屋委員會的執行機關，負責興建及管理公營房屋。
  related: [housing-authority, independent-checking-unit]
- en: Independent Checking Unit
  zh: 獨立審查組
  abbreviations: [ICU]
  definition: The unit that vets Housing Authority building works and exercises delegated building control over its sold properties.
  definitionZh: 審核房委會建築工程，並獲授權對其已出售物業執行建築管制的組別。
  related: [housing-authority, building-authority]
- en: Home Affairs Department
  zh: 民政事務總署
  abbreviations: [HAD]
  definition: The department for district administration, which helps owners form corporations and licenses hotels and clubs.
  definitionZh: 負責地方行政的部門，協助業主成立法團，並為旅館及會社發牌。
  related: [building-management-ordinance, owners-corporation]
- en: Food and Environmental Hygiene Department
  zh: 食物環境衞生署
  abbreviations: [FEHD]
  zhSynonyms: [食環署, 食物環境衛生署]
  definition: The department that licenses food premises and places of public entertainment and deals with sanitary nuisances.
  definitionZh: 為食物業處所及公眾娛樂場所發牌，並處理衞生妨擾的部門。
  related: [joint-office, restaurant-licence]
- en: Joint Office
  zh: 聯合辦事處
  abbreviations: [JO]
  zhSynonyms: [聯辦處]
  site: [滲水辦]
  definition: The office run by the Buildings and the Food and Environmental Hygiene Departments to trace seepage between premises.
  definitionZh: 屋宇署與食環署合設、負責追查樓宇滲水源頭的辦事處。
  related: [water-seepage, food-and-environmental-hygiene-department]
- en: Building (Planning) Regulations
  zh: 建築物（規劃）規例
  abbreviations: [B(P)R, BPR]
  synonyms: [Cap. 123F]
  definition: The regulations on development intensity, open space, lighting, ventilation, projections and access in buildings.
  definitionZh: 規管建築物發展密度、空地、照明、通風、伸出物及通道的規例。
  related: [plot-ratio, site-coverage, prescribed-window]
- en: Building (Construction) Regulation
  zh: 建築物（建造）規例
  abbreviations: [B(C)R, BCR]
  synonyms: [Cap. 123Q]
  definition: The regulation that sets performance requirements for materials, loads, foundations and building elements.
  definitionZh: 就物料、荷載、基礎及建築構件訂定效能要求的規例。
  related: [buildings-ordinance, protective-barrier]
- en: Building (Administration) Regulations
  zh: 建築物（管理）規例
  abbreviations: [B(A)R]
  synonyms: [Cap. 123A]
  definition: The regulations on registration, plan submission, processing periods and the duties of professionals and contractors.
  definitionZh: 規管註冊、呈交圖則、處理期限，以及專業人士和承建商職責的規例。
  related: [plan-submission, specified-form]
- en: Building (Minor Works) Regulation
  zh: 建築物（小型工程）規例
  abbreviations: [B(MW)R]
  synonyms: [Cap. 123N, Minor Works Regulation]
  zhSynonyms: [小型工程規例]
  definition: The regulation that lists minor works and sets their procedures and the registration of their contractors.
  definitionZh: 列明小型工程項目，並訂定有關程序及承建商註冊事宜的規例。
  related: [minor-works, simplified-requirements]
- en: practice note
  zh: 作業備考
  abbreviations: [PNAP, PNRC]
  synonyms: [Practice Note for Authorized Persons, Practice Note for Registered Contractors]
  zhSynonyms: [認可人士作業備考, 註冊承建商作業備考]
  definition: A numbered guidance paper explaining how a department, above all the Buildings Department, applies its law and procedures.
  definitionZh: 編有號碼的指引文件，說明屋宇署等部門如何施行法例及程序。
  related: [circular-letter, code-of-practice]
- en: code of practice
  zh: 作業守則
  abbreviations: [CoP]
  zhSynonyms: [工作守則, 實務守則, 守則]
  mainland: [规范]
  definition: A published set of technical rules that, when followed, is normally accepted as meeting the law.
  definitionZh: 已公布的技術準則，依從者一般可視為符合法例要求。
  related: [practice-note, buildings-department]
- en: circular letter
  zh: 通告函件
  synonyms: [BD circular letter]
  definition: A letter from the Buildings Department to registered professionals and contractors announcing a change or reminder.
  definitionZh: 屋宇署向註冊專業人士及承建商公布修訂或作出提示的函件。
  related: [practice-note, buildings-department]
- en: Appeal Tribunal
  zh: 上訴審裁小組
  synonyms: [Buildings Appeal Tribunal]
  zhSynonyms: [建築物上訴審裁小組]
  chapter: "123"
  definition: The independent panel that hears appeals against the Building Authority's discretionary decisions, such as orders.
  definitionZh: 聆訊針對建築事務監督酌情決定（例如命令）所提上訴的獨立小組。
  related: [building-authority, removal-order]
- en: disciplinary board
  zh: 紀律委員會
  synonyms: [disciplinary proceedings]
  zhSynonyms: [紀律審裁委員會]
  definition: A board that inquires into misconduct by a registered professional or contractor and may reprimand, fine or remove them from the register.
  definitionZh: 研訊註冊專業人士或承建商失當行為的委員會，可作出譴責、罰款或除名。
  related: [authorized-person, prosecution]
- en: Building Committee
  zh: 建築事務委員會
  abbreviations: [BC]
  definition: The Buildings Department's internal committee that decides on major modifications and contentious points in submissions.
  definitionZh: 屋宇署內部就重要變通申請及圖則中具爭議事項作決定的委員會。
  related: [modification, plan-submission]
- en: Contractors Registration Committee
  zh: 承建商註冊事務委員會
  abbreviations: [CRC]
  definition: The committee that interviews applicants and advises the Building Authority on registering contractors.
  definitionZh: 面見申請人，並就承建商註冊向建築事務監督提供意見的委員會。
  related: [authorized-signatory, registered-general-building-contractor]
- en: authorized person
  zh: 認可人士
  abbreviations: [AP]
  synonyms: [authorised person]
  chapter: "123"
  definition: An architect, engineer or surveyor registered under the Buildings Ordinance to coordinate building works, submit plans and supervise construction.
  definitionZh: 根據《建築物條例》註冊，負責統籌建築工程、呈交圖則及監督施工的建築師、工程師或測量師。
  related: [registered-structural-engineer, registered-geotechnical-engineer, form-ba4]
- en: registered structural engineer
  zh: 註冊結構工程師
  abbreviations: [RSE]
  chapter: "123"
  definition: The engineer registered under the Buildings Ordinance who designs and supervises the structural part of building works.
  definitionZh: 根據《建築物條例》註冊，負責設計及監督建築工程結構部分的工程師。
  related: [authorized-person, structural-plan]
- en: registered geotechnical engineer
  zh: 註冊岩土工程師
  abbreviations: [RGE]
  chapter: "123"
  definition: The engineer registered under the Buildings Ordinance who designs and supervises the geotechnical part of building works.
  definitionZh: 根據《建築物條例》註冊，負責設計及監督建築工程岩土部分的工程師。
  related: [authorized-person, site-formation]
- en: registered inspector
  zh: 註冊檢驗人員
  abbreviations: [RI]
  chapter: "123"
  definition: A building professional registered to carry out mandatory building inspections and supervise the resulting repairs.
  definitionZh: 已註冊可進行強制驗樓及監督有關修葺的建築專業人士。
  related: [mandatory-building-inspection-scheme, prescribed-inspection]
- en: registered general building contractor
  zh: 註冊一般建築承建商
  abbreviations: [RGBC]
  site: [大牌]
  chapter: "123"
  definition: A contractor registered to carry out building and street works other than specialized works.
  definitionZh: 已註冊可進行專門工程以外的建築及街道工程的承建商。
  related: [registered-specialist-contractor, authorized-signatory]
- en: registered specialist contractor
  zh: 註冊專門承建商
  abbreviations: [RSC]
  chapter: "123"
  definition: A contractor registered for demolition, foundation, site formation, ground investigation field works or ventilation works.
  definitionZh: 已註冊可進行拆卸、基礎、地盤平整、現場土地勘測或通風系統工程的承建商。
  related: [specialized-works, registered-general-building-contractor]
- en: registered minor works contractor
  zh: 註冊小型工程承建商
  abbreviations: [RMWC]
  site: [小型工程牌]
  chapter: "123"
  definition: A company or individual registered for particular classes, types or items of minor works.
  definitionZh: 已註冊可進行指定級別、類型或項目小型工程的公司或個人。
  related: [minor-works, prescribed-registered-contractor]
- en: authorized signatory
  zh: 獲授權簽署人
  abbreviations: [AS]
  synonyms: [authorised signatory]
  chapter: "123N"
  definition: The person accepted to act and sign for a registered contractor under the Buildings Ordinance.
  definitionZh: 獲接納代表註冊承建商就《建築物條例》行事及簽署的人。
  related: [technical-director, registered-general-building-contractor]
- en: technical director
  zh: 技術董事
  abbreviations: [TD]
  definition: The director of a registered contractor who provides the resources and technical and financial support for its works.
  definitionZh: 註冊承建商中負責為工程提供資源、技術及財務支援的董事。
  related: [authorized-signatory, contractors-registration-committee]
- en: technically competent person
  zh: 適任技術人員
  abbreviations: [TCP]
  synonyms: [TCP T1, TCP T3, TCP T4, TCP T5]
  definition: A site supervisor, graded T1 to T5 by qualification and experience, named in a supervision plan.
  definitionZh: 名列監工計劃書、按資歷及經驗分為T1至T5級的地盤監督人員。
  related: [supervision-plan, qualified-supervision]
- en: registered professional surveyor
  zh: 註冊專業測量師
  abbreviations: [RPS]
  chapter: "123"
  definition: A surveyor registered in one of the divisions kept by the Surveyors Registration Board.
  definitionZh: 在測量師註冊管理局某一組別註冊的測量師。
  related: [authorized-person, building-surveyor]
- en: qualified person
  zh: 合資格人士
  abbreviations: [QP]
  chapter: "123"
  definition: A registered professional or contractor who may carry out a mandatory window inspection.
  definitionZh: 可進行強制驗窗的註冊專業人士或承建商。
  related: [mandatory-window-inspection-scheme, registered-inspector]
- en: prescribed building professional
  zh: 訂明建築專業人士
  abbreviations: [PBP]
  chapter: "123"
  definition: The authorized person or other registered professional who must design and supervise class I minor works.
  definitionZh: 須負責設計及監督第I級別小型工程的認可人士或其他註冊專業人士。
  related: [class-i-minor-works, prescribed-registered-contractor]
- en: prescribed registered contractor
  zh: 訂明註冊承建商
  abbreviations: [PRC]
  chapter: "123"
  definition: A general, specialist or minor works contractor whose registration covers the minor works in question.
  definitionZh: 註冊範圍涵蓋有關小型工程的一般、專門或小型工程承建商。
  related: [registered-minor-works-contractor, simplified-requirements]
- en: building
  zh: 建築物
  zhSynonyms: [樓宇, 大廈]
  site: [樓]
  chapter: "123"
  definition: A roofed structure for occupation. In building law the word also covers walls, bridges, hoardings and many other structures.
  definitionZh: 供佔用的有蓋構築物；在建築法例中亦涵蓋牆、橋、圍板及多種其他構築物。
  related: [building-works, domestic-building, non-domestic-building]
- en: new building
  zh: 新建築物
  zhSynonyms: [新建樓宇]
  chapter: "123"
  definition: A building newly put up, or one so extensively rebuilt or altered that the law treats it as new.
  definitionZh: 新建成的建築物，或因大規模重建或改動而在法律上視為新建的建築物。
  related: [occupation-permit, existing-building]
- en: existing building
  zh: 現有建築物
  zhSynonyms: [現存樓宇]
  mainland: [既有建筑]
  definition: A completed building, to which the controls on alteration, inspection and repair apply.
  definitionZh: 已落成的建築物，受改動、檢驗及修葺方面的規定管制。
  related: [alteration-and-addition-works, new-building]
- en: building works
  zh: 建築工程
  chapter: "123"
  definition: The legal term for construction, demolition, alteration, repair and related operations controlled by the Buildings Ordinance.
  definitionZh: 泛指受《建築物條例》管制的建造、拆卸、改動、修葺及相關作業的法律用語。
  related: [approval-of-plans, minor-works, exempted-works]
- en: street works
  zh: 街道工程
  chapter: "123"
  definition: The forming, surfacing and draining of a private street or access road.
  definitionZh: 私家街道或通路的築造、鋪面及排水工程。
  related: [private-street, access-road]
- en: specialized works
  zh: 專門工程
  synonyms: [specialised works]
  chapter: "123"
  definition: Categories of works, such as demolition and foundations, reserved for registered specialist contractors.
  definitionZh: 拆卸及基礎等只可由註冊專門承建商進行的工程類別。
  related: [registered-specialist-contractor, demolition]
- en: alteration and addition works
  zh: 改動及加建工程
  abbreviations: [A&A]
  synonyms: [A&A works, alterations and additions]
  zhSynonyms: [改建及加建工程]
  site: [加改建]
  mainland: [改扩建工程]
  definition: Works that change or extend an existing building, needing approval unless they are minor or exempted works.
  definitionZh: 改變或擴建現有建築物的工程；除屬小型或豁免工程外，須先獲批准。
  related: [form-ba14, minor-works, existing-building]
- en: exempted works
  zh: 豁免審批工程
  synonyms: [exempted building works]
  zhSynonyms: [豁免工程]
  definition: Non-structural works inside a building that need no approval or consent but must still meet the regulations.
  definitionZh: 在建築物內進行而不涉及結構的工程，毋須批准或同意，但仍須符合規例。
  related: [designated-exempted-works, building-works]
- en: general building plan
  zh: 一般建築圖則
  abbreviations: [GBP]
  synonyms: [building plan]
  zhSynonyms: [建築圖則]
  site: [建築圖, 大則]
  definition: The set of drawings and calculations showing a building's layout, uses, areas and fire safety provisions for approval.
  definitionZh: 顯示建築物布局、用途、面積及消防安全設施以供審批的整套圖則及計算。
  related: [plan-submission, centralised-processing-system, gross-floor-area]
- en: structural plan
  zh: 結構圖則
  synonyms: [superstructure plan, structural submission]
  site: [結構則]
  mainland: [结构施工图]
  definition: Drawings of a building's structural members and details, submitted with calculations by the registered structural engineer.
  definitionZh: 由註冊結構工程師連同計算呈交、顯示結構構件及詳情的圖則。
  related: [registered-structural-engineer, foundation-plan]
- en: drainage plan
  zh: 排水圖則
  synonyms: [drainage submission]
  zhSynonyms: [渠務圖則]
  site: [渠則]
  definition: Drawings of a building's foul and rainwater systems and their connection to public drains.
  definitionZh: 顯示建築物污水及雨水系統及其與公共渠道接駁的圖則。
  related: [plan-submission, sanitary-fitment]
- en: foundation plan
  zh: 基礎圖則
  synonyms: [piling plan]
  zhSynonyms: [地基圖則]
  site: [樁則]
  definition: The submission showing the type, layout and capacity of a building's foundations and their effect on neighbours.
  definitionZh: 顯示建築物基礎類型、布置、承載力及對毗鄰影響的呈審圖則。
  related: [structural-plan, form-ba14]
- en: site formation plan
  zh: 地盤平整工程圖則
  synonyms: [site formation plans]
  zhSynonyms: [地盤平整圖則]
  chapter: 123A
  definition: The submission showing proposed platforms, slopes, retaining walls and drainage, supported by a geotechnical report.
  definitionZh: 顯示擬建平台、斜坡、擋土牆及排水設施，並附岩土報告的呈審圖則。
  related: [site-formation, registered-geotechnical-engineer]
- en: block plan
  zh: 區劃圖
  synonyms: [site location plan]
  zhSynonyms: [地盤位置圖, 樓宇位置圖]
  definition: A small-scale plan showing a site in relation to neighbouring buildings and streets.
  definitionZh: 顯示地盤與鄰近建築物及街道關係的小比例圖則。
  related: [general-building-plan, site-area]
- en: record plan
  zh: 記錄圖則
  zhSynonyms: [紀錄圖則]
  definition: A plan lodged on completion to show the works as actually carried out, such as the final pile positions.
  definitionZh: 完工時呈交、顯示實際完成工程（例如樁的最終位置）的圖則。
  related: [bravo, form-ba14]
- en: plan submission
  zh: 呈交圖則
  synonyms: [BD submission, statutory submission, submit plans]
  site: [入則]
  mainland: [报建, 报审]
  definition: Lodging plans with the Building Authority for approval.
  definitionZh: 向建築事務監督提交圖則以供審批。
  related: [form-ba5, approval-of-plans, resubmission]
- en: resubmission
  zh: 重新呈交圖則
  definition: Lodging corrected plans after an earlier version was refused or withdrawn.
  definitionZh: 圖則被拒或撤回後，修正並再次提交。
  related: [disapproval, plan-submission]
- en: amendment plan
  zh: 修訂圖則
  synonyms: [amendment submission]
  site: [改則]
  definition: A plan submitted to change works that have already been approved.
  definitionZh: 為更改已批准工程而呈交的圖則。
  related: [approval-of-plans, consent-to-commence-works]
- en: approval of plans
  zh: 批准圖則
  synonyms: [plan approval, BD approval]
  zhSynonyms: [圖則審批]
  site: [批則]
  definition: The Building Authority's acceptance of submitted plans. Work may not start until consent is also given.
  definitionZh: 建築事務監督對所呈圖則的批准；另須取得同意書才可動工。
  related: [consent-to-commence-works, disapproval]
- en: disapproval
  zh: 拒絕批准圖則
  synonyms: [refusal of plans, disapproval letter]
  zhSynonyms: [不批准圖則]
  site: [彈則]
  definition: The Building Authority's written refusal of plans, with the statutory grounds.
  definitionZh: 建築事務監督以書面拒絕批准圖則，並列明法定理由。
  related: [resubmission, appeal-tribunal]
- en: deemed approval
  zh: 當作批准
  zhSynonyms: [視作批准]
  definition: Approval that arises by law when the Building Authority has not refused plans within the statutory period.
  definitionZh: 建築事務監督未在法定期限內拒絕圖則時，依法視為已給予的批准。
  related: [approval-of-plans, building-administration-regulations]
- en: consent to commence works
  zh: 施工同意書
  synonyms: [consent, BD consent, consent to commencement]
  zhSynonyms: [展開工程同意書, 開工同意書]
  site: [開工紙]
  mainland: [施工许可证]
  definition: The Building Authority's written permission to start the works shown on approved plans.
  definitionZh: 建築事務監督准許展開經批准圖則所示工程的書面同意。
  related: [form-ba8, supervision-plan, form-ba10]
- en: imposed condition
  zh: 施加條件
  synonyms: [approval condition, section 17 condition]
  zhSynonyms: [批准條件]
  definition: A requirement, such as testing, monitoring or supervision, attached to an approval or consent.
  definitionZh: 附加於批准或同意的規定，例如測試、監測或監督。
  related: [approval-of-plans, qualified-supervision]
- en: centralised processing system
  zh: 中央處理建築圖則制度
  abbreviations: [CPS]
  synonyms: [centralized processing system]
  definition: The arrangement by which the Buildings Department circulates plans to other departments and gathers their comments.
  definitionZh: 由屋宇署把圖則轉交其他部門並收集意見的安排。
  related: [general-building-plan, plan-submission]
- en: pre-submission enquiry
  zh: 呈交圖則前查詢
  synonyms: [pre-submission conference]
  definition: A request for an early ruling on a fundamental design issue before formal plans are lodged.
  definitionZh: 在正式呈交圖則前，就基本設計問題要求及早定案的查詢。
  related: [plan-submission, building-committee]
- en: Electronic Submission Hub
  zh: 電子資料呈交及處理系統
  abbreviations: [ESH]
  definition: The Buildings Department's online platform for lodging and processing plans and applications.
  definitionZh: 屋宇署接收及處理圖則和申請的網上平台。
  related: [plan-submission, centralised-processing-system]
- en: BRAVO
  zh: 百樓圖網
  synonyms: [Building Records Access and Viewing On-line]
  definition: The Buildings Department's online service for viewing and ordering the plans of completed private buildings.
  definitionZh: 屋宇署供查閱及訂購已落成私人樓宇圖則的網上服務。
  related: [record-plan, buildings-department]
- en: modification
  zh: 變通
  synonyms: [modification and exemption]
  zhSynonyms: [變通及豁免]
  definition: The Building Authority's permission, in special circumstances, to depart from a provision of the Ordinance or its regulations.
  definitionZh: 建築事務監督在特殊情況下，准許偏離條例或規例的某項規定。
  related: [form-ba16, gfa-concession]
- en: supervision plan
  zh: 監工計劃書
  abbreviations: [SSP]
  synonyms: [site supervision plan]
  zhSynonyms: [地盤監工計劃書]
  chapter: "123"
  definition: The plan, lodged before works start, naming each party's site supervisors and how often they will inspect.
  definitionZh: 動工前提交的計劃書，列明各方的地盤監督人員及其巡查頻率。
  related: [technically-competent-person, consent-to-commence-works]
- en: quality supervision plan
  zh: 質量監工計劃書
  abbreviations: [QSP]
  definition: A plan for supervising the quality of particular works, such as couplers or off-site production.
  definitionZh: 就螺絲接頭或場外生產等特定工程訂定質量監督安排的計劃書。
  related: [supervision-plan, qualified-supervision]
- en: qualified supervision
  zh: 合資格監督
  synonyms: [qualified site supervision]
  definition: Supervision by people of stated qualifications, required as a condition for critical or geotechnical works.
  definitionZh: 就關鍵或岩土工程而規定、須由具指明資格人員進行的監督。
  related: [imposed-condition, technically-competent-person]
- en: site audit
  zh: 地盤審查
  synonyms: [BD audit, audit check]
  zhSynonyms: [地盤監察]
  definition: A check by Buildings Department staff, often unannounced, on the safety, quality and supervision of works.
  definitionZh: 屋宇署人員對工程的安全、質量及監督所作的抽查，通常不作預告。
  related: [supervision-plan, cease-works-order]
- en: BD inspection
  zh: 屋宇署驗收
  synonyms: [OP inspection, occupation permit inspection]
  site: [驗入伙紙]
  mainland: [竣工验收]
  definition: The Buildings Department's visit to check a finished building against its approved plans before permitting occupation.
  definitionZh: 屋宇署在准許佔用前，到場核對完工建築物是否符合經批准圖則。
  related: [occupation-permit, form-ba13]
- en: occupation permit
  zh: 佔用許可證
  abbreviations: [OP]
  synonyms: [certificate of occupancy]
  zhSynonyms: [入住許可證]
  site: [入伙紙]
  chapter: "545"
  definition: The Building Authority's permit that allows a new building to be occupied and states the use of each part.
  definitionZh: 建築事務監督准許佔用新建築物，並列明各部分用途的許可證。
  related: [form-ba13, temporary-occupation-permit, bd-inspection]
- en: temporary occupation permit
  zh: 臨時佔用許可證
  abbreviations: [TOP]
  site: [臨時入伙紙]
  definition: A permit to occupy all or part of a new building for a limited time or on conditions.
  definitionZh: 准許在限期內或按條件佔用整幢或部分新建築物的許可證。
  related: [occupation-permit, form-ba12]
- en: certificate of completion of building works
  zh: 建築工程竣工證明書
  zhSynonyms: [建築工程完工證明書]
  definition: The signed statement by the registered professionals and contractor that works are finished in line with the plans and the law.
  definitionZh: 由註冊專業人士及承建商簽署，證明工程已按圖則及法例完成的文件。
  related: [form-ba13, form-ba14]
- en: change in use
  zh: 更改用途
  synonyms: [change of use, material change in use]
  zhSynonyms: [改變用途]
  definition: Putting a building to a materially different purpose, which must be notified in advance and may be prohibited.
  definitionZh: 把建築物改作有重大分別的用途，須事先通知，並可能被禁止。
  related: [occupation-permit, alteration-and-addition-works]
- en: specified form
  zh: 指明表格
  synonyms: [BA form]
  zhSynonyms: [BA表格]
  definition: A standard form that must be used for a notice, application or certificate under the Buildings Ordinance.
  definitionZh: 根據《建築物條例》發出通知、提出申請或作出證明時須用的標準表格。
  related: [form-ba4, form-ba5, form-ba8]
- en: Form BA4
  zh: 表格BA4
  abbreviations: [BA4]
  definition: The notice appointing the authorized person and the registered structural and geotechnical engineers.
  definitionZh: 委任認可人士、註冊結構工程師及註冊岩土工程師的通知書。
  related: [authorized-person, specified-form]
- en: Form BA5
  zh: 表格BA5
  abbreviations: [BA5]
  definition: The application for approval of plans of building or street works, with the certificate of their preparation.
  definitionZh: 申請批准建築或街道工程圖則，並證明圖則由誰製備的表格。
  related: [plan-submission, approval-of-plans]
- en: Form BA6
  zh: 表格BA6
  abbreviations: [BA6]
  definition: The stability certificate confirming that an existing building can bear the effects of proposed alterations.
  definitionZh: 證明現有建築物能承受擬議改動影響的穩定性證明書。
  related: [alteration-and-addition-works, registered-structural-engineer]
- en: Form BA7
  zh: 表格BA7
  abbreviations: [BA7]
  definition: The notice of urgent works needed because of an accident or emergency.
  definitionZh: 因意外或緊急情況而須進行緊急工程的通知書。
  related: [emergency-work, specified-form]
- en: Form BA8
  zh: 表格BA8
  abbreviations: [BA8]
  definition: The application for consent to start building or street works.
  definitionZh: 申請同意展開建築或街道工程的表格。
  related: [consent-to-commence-works, form-ba10]
- en: Form BA8A
  zh: 表格BA8A
  abbreviations: [BA8A]
  definition: The application for consent made at the same time as the application for approval of plans.
  definitionZh: 在申請批准圖則的同時申請施工同意的表格。
  related: [form-ba8, amendment-plan]
- en: Form BA9
  zh: 表格BA9
  abbreviations: [BA9]
  definition: The application to renew a consent to carry out building or street works.
  definitionZh: 申請為建築或街道工程的施工同意續期的表格。
  related: [consent-to-commence-works, form-ba8]
- en: Form BA10
  zh: 表格BA10
  abbreviations: [BA10]
  definition: The notice of the registered contractor's appointment and of the start of works, with the contractor's undertaking.
  definitionZh: 委任註冊承建商及展開工程的通知書，附有承建商的承諾。
  related: [consent-to-commence-works, form-ba11]
- en: Form BA11
  zh: 表格BA11
  abbreviations: [BA11]
  definition: A registered contractor's notice on ceasing to be appointed, certifying the part of the works it carried out.
  definitionZh: 註冊承建商停止受委任時發出，並核證其已進行部分工程的通知書。
  related: [form-ba10, registered-general-building-contractor]
- en: Form BA12
  zh: 表格BA12
  abbreviations: [BA12]
  definition: The completion certificate and application for a temporary occupation permit.
  definitionZh: 證明竣工並申請臨時佔用許可證的表格。
  related: [temporary-occupation-permit, form-ba13]
- en: Form BA13
  zh: 表格BA13
  abbreviations: [BA13]
  definition: The completion certificate for a new building and the application for its occupation permit.
  definitionZh: 證明新建築物竣工並申請佔用許可證的表格。
  related: [occupation-permit, bd-inspection]
- en: Form BA14
  zh: 表格BA14
  abbreviations: [BA14]
  definition: The completion certificate for works that do not result in a new building, such as foundations or alterations.
  definitionZh: 基礎或改動等不會產生新建築物的工程的竣工證明書。
  related: [alteration-and-addition-works, record-plan]
- en: Form BA14A
  zh: 表格BA14A
  abbreviations: [BA14A]
  definition: The certificate on completion of demolition works.
  definitionZh: 拆卸工程的竣工證明書。
  related: [demolition, form-ba14]
- en: Form BA16
  zh: 表格BA16
  abbreviations: [BA16]
  definition: The application for modification of, or exemption from, the Buildings Ordinance or its regulations.
  definitionZh: 申請對《建築物條例》或其規例作出變通或給予豁免的表格。
  related: [modification, gfa-concession]
- en: Form BA19
  zh: 表格BA19
  abbreviations: [BA19]
  definition: The application for a permit to erect hoardings, covered walkways or gantries.
  definitionZh: 申請豎設圍板、有蓋人行道或門架許可證的表格。
  related: [hoarding-permit, hoarding-plan]
- en: Form BA21
  zh: 表格BA21
  abbreviations: [BA21]
  definition: The notice nominating another registered professional to act while the appointed one is temporarily unable to.
  definitionZh: 獲委任的註冊專業人士暫時不能行事時，提名另一人代行的通知書。
  related: [authorized-person, form-ba4]
- en: scheduled area
  zh: 附表所列地區
  synonyms: [scheduled areas]
  chapter: "123"
  definition: An area under special geotechnical control, such as the Mid-Levels, marble areas, and railway or sewage tunnel protection areas.
  definitionZh: 受特別岩土管制的地區，例如半山區、大理岩地區，以及鐵路或污水隧道保護區。
  related: [registered-geotechnical-engineer, buildings-ordinance]
- en: temporary building
  zh: 臨時建築物
  definition: A building allowed by permit for a limited period, often of short-lived materials.
  definitionZh: 憑許可證在限期內存在的建築物，多以不耐久物料建成。
  related: [contractors-shed, temporary-occupation-permit]
- en: New Territories exempted house
  zh: 新界豁免管制屋宇
  abbreviations: [NTEH]
  synonyms: [village house]
  site: [村屋]
  definition: A low-rise New Territories house within set size limits that is built without plan approval by the Building Authority.
  definitionZh: 符合指定尺寸限制、毋須經建築事務監督批准圖則而興建的新界低層屋宇。
  related: [certificate-of-exemption, small-house]
- en: certificate of exemption
  zh: 豁免證明書
  abbreviations: [CoE]
  site: [豁免紙]
  chapter: "121"
  definition: The Lands Department's certificate that frees building, site formation or drainage works for a village house from plan approval.
  definitionZh: 地政總署發出的證明書，豁免村屋的建築、地盤平整或排水工程的圖則審批。
  related: [new-territories-exempted-house, buildings-ordinance]
- en: emergency work
  zh: 緊急工程
  synonyms: [urgent work]
  definition: Work needed at once to remove danger after an accident or emergency, which may begin before consent if notice is given.
  definitionZh: 因意外或緊急情況須即時消除危險的工程，在給予通知的前提下可先於取得同意前展開。
  related: [form-ba7, dangerous-building]
- en: performance review
  zh: 表現檢討
  synonyms: [performance review report]
  chapter: "123"
  definition: A report confirming, from observations during construction, that the geotechnical design assumptions were valid.
  definitionZh: 根據施工期間的觀察，確認岩土設計假定成立的報告。
  related: [registered-geotechnical-engineer, scheduled-area]
- en: prosecution
  zh: 檢控
  zhSynonyms: [起訴]
  definition: Criminal proceedings for an offence, such as carrying out unauthorized works or ignoring an order.
  definitionZh: 就進行違例工程或不遵從命令等罪行提起的刑事程序。
  related: [removal-order, disciplinary-board]
- en: minor works
  zh: 小型工程
  abbreviations: [MW]
  chapter: "123"
  definition: Listed small-scale building works that may be carried out under simplified requirements without prior approval and consent.
  definitionZh: 法例列明的小規模建築工程，可按簡化規定進行，毋須事先取得批准及同意。
  related: [minor-works-control-system, class-i-minor-works, registered-minor-works-contractor]
- en: Minor Works Control System
  zh: 小型工程監管制度
  abbreviations: [MWCS]
  definition: The system that sorts minor works into three classes by scale and risk and controls each accordingly.
  definitionZh: 按規模及風險把小型工程分為三個級別，並施以相應管制的制度。
  related: [minor-works, simplified-requirements]
- en: class I minor works
  zh: 第I級別小型工程
  synonyms: [class 1 minor works]
  zhSynonyms: [第一級別小型工程]
  site: [一級小型工程]
  chapter: "123N"
  definition: The most complex minor works, needing a building professional, a registered contractor and notice before starting.
  definitionZh: 最複雜的小型工程，須委任建築專業人士及註冊承建商，並在動工前通知。
  related: [form-mw01, prescribed-building-professional]
- en: class II minor works
  zh: 第II級別小型工程
  synonyms: [class 2 minor works]
  zhSynonyms: [第二級別小型工程]
  site: [二級小型工程]
  chapter: "123N"
  definition: Minor works of medium complexity, which a registered contractor may carry out after giving notice, without a building professional.
  definitionZh: 複雜程度中等的小型工程，註冊承建商可在通知後進行，毋須委任建築專業人士。
  related: [form-mw03, form-mw04]
- en: class III minor works
  zh: 第III級別小型工程
  synonyms: [class 3 minor works]
  zhSynonyms: [第三級別小型工程]
  site: [三級小型工程]
  chapter: "123N"
  definition: The simplest, mostly household minor works, which a registered contractor reports only after completion.
  definitionZh: 最簡單、多屬家居性質的小型工程，註冊承建商只須在完工後呈報。
  related: [form-mw05, registered-minor-works-contractor]
- en: minor works item
  zh: 小型工程項目
  synonyms: [MW item]
  definition: A numbered description in the minor works schedule, whose first digit gives its class.
  definitionZh: 小型工程附表內編有號碼的工程描述，首個數字代表所屬級別。
  related: [minor-works, building-minor-works-regulation]
- en: designated exempted works
  zh: 指定豁免工程
  abbreviations: [DEW]
  chapter: "123N"
  definition: Listed very small works that need no approval, notice or registered contractor.
  definitionZh: 法例列明的極小型工程，毋須批准、通知或聘用註冊承建商。
  related: [exempted-works, minor-works]
- en: simplified requirements
  zh: 簡化規定
  chapter: "123"
  definition: The appointment, notice and certification procedure that replaces approval and consent for minor works.
  definitionZh: 小型工程用以取代批准及同意程序的委任、通知及核證規定。
  related: [minor-works, prescribed-registered-contractor]
- en: Form MW01
  zh: 表格MW01
  abbreviations: [MW01]
  definition: The notice of commencement of class I minor works.
  definitionZh: 展開第I級別小型工程的通知書。
  related: [class-i-minor-works, form-mw02]
- en: Form MW02
  zh: 表格MW02
  abbreviations: [MW02]
  definition: The certificate of completion of class I minor works.
  definitionZh: 第I級別小型工程的完工證明書。
  related: [class-i-minor-works, form-mw01]
- en: Form MW03
  zh: 表格MW03
  abbreviations: [MW03]
  definition: The notice of commencement of class II minor works.
  definitionZh: 展開第II級別小型工程的通知書。
  related: [class-ii-minor-works, form-mw04]
- en: Form MW04
  zh: 表格MW04
  abbreviations: [MW04]
  definition: The certificate of completion of class II minor works.
  definitionZh: 第II級別小型工程的完工證明書。
  related: [class-ii-minor-works, form-mw03]
- en: Form MW05
  zh: 表格MW05
  abbreviations: [MW05]
  definition: The notice and certificate of completion of class III minor works.
  definitionZh: 第III級別小型工程的完工通知及證明書。
  related: [class-iii-minor-works, simplified-requirements]
- en: Form MW06
  zh: 表格MW06
  abbreviations: [MW06]
  definition: The notice of inspection and certification used to validate certain existing unauthorized minor structures.
  definitionZh: 用以檢核某些現存違例小型構築物的檢查及核證通知書。
  related: [validation-scheme, minor-works]
- en: validation scheme
  zh: 檢核計劃
  synonyms: [Signboard Validation Scheme, Household Minor Works Validation Scheme]
  zhSynonyms: [違例招牌檢核計劃, 家居小型工程檢核計劃]
  definition: A scheme that lets certain older unauthorized signs and small features stay once inspected, strengthened if needed, and certified.
  definitionZh: 容許某些舊有違例招牌及小型設施經檢查、按需要加固及核證後予以保留的計劃。
  related: [unauthorized-building-works, signboard]
- en: signboard
  zh: 招牌
  synonyms: [advertising sign]
  zhSynonyms: [廣告招牌]
  mainland: [户外广告牌]
  chapter: "123"
  definition: A structure put up to display an advertisement or other information, controlled as building works.
  definitionZh: 為展示廣告或其他資料而豎設的構築物，作為建築工程受到管制。
  related: [projecting-signboard, wall-signboard, display-area]
- en: projecting signboard
  zh: 伸出式招牌
  chapter: "123N"
  definition: A sign fixed to an external wall and standing well out from it, often over the street.
  definitionZh: 固定於外牆並明顯向外伸出的招牌，常懸於街道上空。
  related: [wall-signboard, signboard]
- en: wall signboard
  zh: 靠牆招牌
  chapter: "123N"
  definition: A sign mounted flat against or close to an external wall, such as above a shopfront.
  definitionZh: 平貼或緊靠外牆安裝的招牌，例如舖面上方的招牌。
  related: [projecting-signboard, signboard]
- en: abandoned signboard
  zh: 棄置招牌
  definition: A sign that its owner no longer uses or maintains, which the Buildings Department may have removed.
  definitionZh: 物主不再使用或保養的招牌，屋宇署可安排清拆。
  related: [signboard, default-works]
- en: display area
  zh: 展示面積
  chapter: "123N"
  definition: The measured face area of a sign, which helps decide its class of minor works.
  definitionZh: 招牌的量度面積，是決定其小型工程級別的因素之一。
  related: [signboard, minor-works-item]
- en: air-conditioner supporting frame
  zh: 冷氣機支架
  synonyms: [AC bracket, air-conditioner bracket]
  zhSynonyms: [空調機支承構架]
  site: [冷氣架, 冷氣機架]
  mainland: [空调支架]
  definition: A metal frame on an external wall or roof that carries an air-conditioning unit; a common minor works item.
  definitionZh: 裝於外牆或天台以承托冷氣機的金屬架，是常見的小型工程項目。
  related: [class-iii-minor-works, validation-scheme]
- en: retractable awning
  zh: 可收合遮篷
  synonyms: [awning]
  zhSynonyms: [伸縮簷篷]
  mainland: [伸缩遮阳篷]
  definition: A folding fabric shade over an opening in an external wall, controlled as minor works.
  definitionZh: 裝於外牆開口上方的可摺合布篷，作為小型工程受到管制。
  related: [minor-works, projection]
- en: unauthorized building works
  zh: 違例建築工程
  abbreviations: [UBW, UBWs]
  synonyms: [unauthorised building works, illegal structure, unauthorized structure, illegal building works]
  zhSynonyms: [僭建物, 違例建築物]
  site: [僭建]
  mainland: [违章建筑, 违法建筑, 违建]
  definition: Works done without the required approval and consent, or outside the minor works procedure.
  definitionZh: 未取得所需批准及同意，或沒有依循小型工程程序而進行的工程。
  related: [removal-order, warning-notice, rooftop-structure]
- en: removal order
  zh: 清拆令
  synonyms: [section 24 order, demolition order]
  zhSynonyms: [清拆命令]
  mainland: [限期拆除决定]
  definition: An order requiring an owner to take down unauthorized works and reinstate the building by a set date.
  definitionZh: 飭令業主在限期前拆除違例工程並把建築物還原的命令。
  related: [unauthorized-building-works, warning-notice, appeal-tribunal]
- en: repair order
  zh: 修葺令
  synonyms: [section 26 order]
  zhSynonyms: [修葺命令]
  site: [維修令]
  definition: An order requiring an owner to make safe a building that is or may become dangerous.
  definitionZh: 飭令業主修葺已屬或可能變得危險的建築物的命令。
  related: [dangerous-building, investigation-order]
- en: investigation order
  zh: 勘測令
  synonyms: [section 26A order]
  zhSynonyms: [勘測命令]
  definition: An order requiring an owner to have a building's defects investigated and remedial works proposed.
  definitionZh: 飭令業主安排勘測建築物欠妥之處並提出補救方案的命令。
  related: [repair-order, authorized-person]
- en: drainage repair order
  zh: 渠務修葺令
  synonyms: [section 28 order, drainage order]
  zhSynonyms: [排水渠修葺令]
  definition: An order requiring an owner to repair or replace defective or insanitary drains.
  definitionZh: 飭令業主修葺或更換欠妥或不衞生排水管的命令。
  related: [repair-order, default-works]
- en: dangerous hillside order
  zh: 危險斜坡修葺令
  abbreviations: [DHO]
  synonyms: [DH order, section 27A order]
  definition: An order requiring the responsible owner to investigate and remedy a dangerous private slope or retaining wall.
  definitionZh: 飭令負責的業主勘測及修葺危險私人斜坡或擋土牆的命令。
  related: [registered-geotechnical-engineer, repair-order]
- en: closure order
  zh: 封閉令
  definition: A court order that empties and closes a building because it is dangerous or so that enforcement works can proceed.
  definitionZh: 因建築物危險或為進行執法工程，而由法庭頒令遷出及封閉建築物。
  related: [dangerous-building, default-works]
- en: cease works order
  zh: 停工令
  synonyms: [cease work order, section 23 order]
  zhSynonyms: [停止工程命令]
  definition: The Building Authority's order to stop works that breach the Ordinance or cause danger.
  definitionZh: 建築事務監督飭令停止違反條例或構成危險的工程的命令。
  related: [site-audit, suspension-notice]
- en: warning notice
  zh: 警告通知
  synonyms: [section 24C notice]
  site: [釘契]
  definition: A notice about unauthorized works that is registered against the property's title if they are not removed in time.
  definitionZh: 就違例工程發出的通知；如逾期未清拆，便會註冊於物業的業權紀錄。
  related: [unauthorized-building-works, removal-order]
- en: default works
  zh: 代辦工程
  zhSynonyms: [失責工程]
  mainland: [代履行]
  definition: Works that the government carries out when an owner ignores an order, recovering the cost and a surcharge.
  definitionZh: 業主不遵從命令時由政府代為進行的工程，其後向業主追討費用及附加費。
  related: [removal-order, repair-order]
- en: dangerous building
  zh: 危險建築物
  zhSynonyms: [危險樓宇]
  site: [危樓]
  mainland: [危房]
  chapter: "123"
  definition: A building whose condition puts its occupants, neighbours or passers-by at risk of injury.
  definitionZh: 狀況足以令佔用人、鄰居或途人有受傷危險的建築物。
  related: [repair-order, closure-order]
- en: rooftop structure
  zh: 天台構築物
  synonyms: [illegal rooftop structure]
  zhSynonyms: [天台僭建物]
  site: [天台屋]
  definition: A hut or room added on a roof, commonly unauthorized and an obstruction to fire escape.
  definitionZh: 加建於天台的小屋或房間，多屬僭建並會阻礙走火。
  related: [unauthorized-building-works, removal-order]
- en: Mandatory Building Inspection Scheme
  zh: 強制驗樓計劃
  abbreviations: [MBIS]
  zhSynonyms: [強制驗樓]
  site: [驗樓]
  definition: The scheme under which owners of selected buildings aged 30 years or more must have common parts, external walls and projections inspected and repaired.
  definitionZh: 規定獲選定、樓齡達30年或以上樓宇的業主檢驗及修葺公用部分、外牆和伸出物的計劃。
  related: [registered-inspector, prescribed-inspection, operation-building-bright]
- en: Mandatory Window Inspection Scheme
  zh: 強制驗窗計劃
  abbreviations: [MWIS]
  zhSynonyms: [強制驗窗]
  site: [驗窗]
  definition: The scheme under which owners in selected buildings aged 10 years or more must have their windows inspected and repaired.
  definitionZh: 規定獲選定、樓齡達10年或以上樓宇的業主檢驗及修葺窗戶的計劃。
  related: [qualified-person, fixed-penalty-notice]
- en: prescribed inspection
  zh: 訂明檢驗
  chapter: "123"
  definition: The examination of a building or its windows required by a mandatory inspection notice.
  definitionZh: 按強制檢驗通知的規定對建築物或其窗戶進行的檢查。
  related: [prescribed-repair, registered-inspector]
- en: prescribed repair
  zh: 訂明修葺
  chapter: "123"
  definition: The repair that a mandatory inspection finds necessary, carried out by a registered contractor under supervision.
  definitionZh: 經強制檢驗認定必須進行、由註冊承建商在監督下完成的修葺。
  related: [prescribed-inspection, mandatory-building-inspection-scheme]
- en: detailed investigation
  zh: 詳細調查
  chapter: "123P"
  definition: Further testing proposed by a registered inspector where the cause or extent of a serious defect is unclear.
  definitionZh: 當嚴重欠妥之處的成因或範圍未明時，由註冊檢驗人員建議的進一步查驗。
  related: [prescribed-inspection, registered-inspector]
- en: statutory notice
  zh: 法定通知
  synonyms: [MBIS notice, MWIS notice]
  site: [驗樓令, 驗窗令]
  definition: A notice served under an ordinance that the recipient must obey, such as one requiring a building inspection.
  definitionZh: 根據條例送達而收件人必須遵從的通知，例如強制驗樓通知。
  related: [mandatory-building-inspection-scheme, fixed-penalty-notice]
- en: fixed penalty notice
  zh: 定額罰款通知書
  synonyms: [penalty notice]
  site: [告票]
  definition: A demand for a set sum in place of prosecution, as for ignoring a window inspection notice.
  definitionZh: 要求繳付固定款額以代替檢控的通知，例如因不遵從驗窗通知而發出者。
  related: [mandatory-window-inspection-scheme, prosecution]
- en: Operation Building Bright
  zh: 樓宇更新大行動
  abbreviations: [OBB]
  synonyms: [Operation Building Bright 2.0]
  zhSynonyms: [樓宇更新大行動2.0]
  definition: A government subsidy, run with the Urban Renewal Authority, for inspecting and repairing old residential buildings.
  definitionZh: 政府與市區重建局合作推行、資助檢驗及修葺舊住宅樓宇的計劃。
  related: [building-rehabilitation, smart-tender]
- en: Building Safety Loan Scheme
  zh: 樓宇安全貸款計劃
  abbreviations: [BSLS]
  definition: Government loans to private owners for works that improve the safety of their buildings or slopes.
  definitionZh: 政府貸款予私人業主，以進行改善樓宇或斜坡安全工程的計劃。
  related: [building-rehabilitation, repair-order]
- en: Building Maintenance Grant Scheme for Needy Owners
  zh: 有需要人士維修自住物業津貼計劃
  abbreviations: [BMGSNO]
  definition: A grant that helps elderly and other eligible owner-occupiers pay for safety repairs.
  definitionZh: 資助長者及其他合資格自住業主支付樓宇安全維修費用的計劃。
  related: [operation-building-bright, building-rehabilitation]
- en: Lift Modernisation Subsidy Scheme
  zh: 優化升降機資助計劃
  abbreviations: [LIMSS]
  definition: A subsidy for adding modern safety devices to, or replacing, aged lifts in eligible private buildings.
  definitionZh: 資助合資格私人樓宇為舊式升降機加裝現代安全裝置或更換升降機的計劃。
  related: [building-rehabilitation, operation-building-bright]
- en: building rehabilitation
  zh: 樓宇復修
  zhSynonyms: [樓宇修復]
  mainland: [房屋修缮]
  definition: Repairing and upgrading an ageing building to extend its life instead of redeveloping it.
  definitionZh: 維修及改善老化樓宇以延長其壽命，而非拆卸重建。
  related: [operation-building-bright, major-building-repairs]
- en: gross floor area
  zh: 總樓面面積
  abbreviations: [GFA]
  zhSynonyms: [建築樓面面積]
  mainland: [总建筑面积, 计容建筑面积]
  chapter: "610"
  definition: The area of all floors measured to the outside of the external walls, less what the Building Authority disregards or exempts.
  definitionZh: 量度至外牆外側的各層面積總和，扣除建築事務監督不予計算或豁免的部分。
  related: [plot-ratio, gfa-concession, usable-floor-area]
- en: plot ratio
  zh: 地積比率
  abbreviations: [PR]
  synonyms: [floor area ratio, FAR]
  zhSynonyms: [地積比]
  mainland: [容积率]
  definition: A building's gross floor area divided by the area of its site.
  definitionZh: 建築物總樓面面積除以地盤面積所得的比率。
  related: [gross-floor-area, site-area, permitted-plot-ratio]
- en: permitted plot ratio
  zh: 准許地積比率
  synonyms: [maximum plot ratio]
  zhSynonyms: [最高地積比率]
  chapter: "123F"
  definition: The highest plot ratio that the building regulations allow for a given site class, height and use.
  definitionZh: 建築規例按地盤類別、建築物高度及用途所容許的最高地積比率。
  related: [plot-ratio, class-a-site]
- en: site coverage
  zh: 上蓋面積
  abbreviations: [SC]
  synonyms: [building coverage ratio]
  zhSynonyms: [覆蓋率, 上蓋面積百分率]
  mainland: [建筑密度]
  chapter: "123F"
  definition: The part of a site that a building covers, usually stated as a percentage.
  definitionZh: 地盤被建築物覆蓋的部分，通常以百分率表示。
  related: [plot-ratio, site-area]
- en: usable floor area
  zh: 實用樓面面積
  abbreviations: [UFA]
  mainland: [使用面积]
  chapter: "123I"
  definition: The total usable floor space of a storey or building, used to work out occupant numbers and sanitary provision.
  definitionZh: 某樓層或建築物實用樓面空間的總和，用以計算佔用人數及衞生設備數量。
  related: [usable-floor-space, gross-floor-area]
- en: usable floor space
  zh: 實用樓面空間
  abbreviations: [UFS]
  chapter: "123F"
  definition: Floor space that people can use for their activities, leaving out stairs, lift lobbies, toilets and plant space.
  definitionZh: 可供人活動的樓面空間，不包括樓梯、升降機大堂、廁所及機械裝置所佔地方。
  related: [usable-floor-area, habitable-room]
- en: GFA concession
  zh: 總樓面面積寬免
  synonyms: [gross floor area concession, GFA exemption]
  zhSynonyms: [豁免樓面面積]
  definition: Floor area that the Building Authority leaves out of the count, such as plant rooms and green or amenity features.
  definitionZh: 建築事務監督不計入總樓面面積的部分，例如機房、環保及適意設施。
  related: [gross-floor-area, sustainable-building-design-guidelines, green-feature]
- en: non-accountable GFA
  zh: 不計算的總樓面面積
  synonyms: [disregarded GFA, exempted GFA]
  mainland: [不计容面积]
  definition: Floor area that is built but does not count toward plot ratio.
  definitionZh: 實際建成但不計入地積比率的樓面面積。
  related: [gfa-concession, plot-ratio]
- en: bonus plot ratio
  zh: 額外地積比率
  synonyms: [bonus GFA]
  zhSynonyms: [額外總樓面面積]
  mainland: [容积率奖励]
  definition: Extra floor area granted in return for dedicating or surrendering land for public passage or street widening.
  definitionZh: 因撥出或交還土地作公眾通道或擴闊街道而獲批的額外樓面面積。
  related: [dedication, plot-ratio]
- en: hotel concession
  zh: 酒店寬免
  zhSynonyms: [旅館寬免]
  definition: The treatment of a hotel as non-domestic for plot ratio and coverage, with certain supporting areas disregarded.
  definitionZh: 在計算地積比率及上蓋面積時把旅館視作非住用，並不計算某些配套地方的安排。
  related: [hotel, gfa-concession]
- en: site area
  zh: 地盤面積
  mainland: [用地面积]
  definition: The area of land counted when plot ratio and site coverage are calculated.
  definitionZh: 計算地積比率及上蓋面積時所採用的土地面積。
  related: [plot-ratio, site-coverage]
- en: class A site
  zh: 甲類地盤
  chapter: "123F"
  definition: A site that abuts a qualifying street but is not a corner site of class B or C; it has the lowest permitted domestic density.
  definitionZh: 緊連指明街道但不屬乙類或丙類的地盤，准許的住用密度最低。
  related: [class-b-site, specified-street]
- en: class B site
  zh: 乙類地盤
  chapter: "123F"
  definition: A corner site that abuts two qualifying streets along enough of its boundary.
  definitionZh: 有足夠邊界緊連兩條指明街道的街角地盤。
  related: [class-a-site, class-c-site]
- en: class C site
  zh: 丙類地盤
  chapter: "123F"
  definition: A corner site that abuts three qualifying streets along enough of its boundary; it has the highest permitted domestic density.
  definitionZh: 有足夠邊界緊連三條指明街道的街角地盤，准許的住用密度最高。
  related: [class-b-site, permitted-plot-ratio]
- en: specified street
  zh: 指明街道
  definition: A street whose ownership or rights of way allow it to count when a site is classified, if it is at least 4.5 m wide.
  definitionZh: 業權或通行權符合規定的街道；闊度不少於4.5米者可用以劃分地盤類別。
  related: [class-a-site, private-street]
- en: building height
  zh: 建築物高度
  abbreviations: [BH]
  synonyms: [height of building]
  zhSynonyms: [樓宇高度]
  mainland: [建筑高度]
  definition: The vertical measure of a building, under the building regulations from mean street level to the roof over its highest usable floor.
  definitionZh: 建築物的垂直尺寸；按建築規例，由街道平均水平量度至最高實用樓面之上的屋頂。
  related: [storey-height, permitted-plot-ratio]
- en: domestic building
  zh: 住用建築物
  chapter: "123"
  definition: A building constructed or intended for people to live in.
  definitionZh: 為供人居住而建或擬作居住用途的建築物。
  related: [non-domestic-building, composite-building]
- en: non-domestic building
  zh: 非住用建築物
  mainland: [非住宅建筑]
  chapter: "123"
  definition: A building not meant for living in, such as an office, shop or factory.
  definitionZh: 並非供人居住的建築物，例如辦公室、商店或工廠。
  related: [domestic-building, commercial-building]
- en: composite building
  zh: 綜合用途建築物
  synonyms: [mixed-use building]
  zhSynonyms: [商住樓宇, 綜合用途樓宇]
  mainland: [商住楼]
  chapter: "123"
  definition: A building that is partly domestic and partly non-domestic, such as flats above shops.
  definitionZh: 部分住用、部分非住用的建築物，例如下舖上居的樓宇。
  related: [domestic-building, non-domestic-building]
- en: industrial building
  zh: 工業建築物
  synonyms: [factory building, flatted factory]
  zhSynonyms: [工業大廈]
  site: [工廈]
  mainland: [工业厂房]
  chapter: "123F"
  definition: A building for factories, workshops or godowns.
  definitionZh: 用作工廠、工場或貨倉的建築物。
  related: [non-domestic-building, change-in-use]
- en: commercial building
  zh: 商業建築物
  synonyms: [office building]
  zhSynonyms: [商業大廈]
  site: [商廈, 寫字樓]
  chapter: "123F"
  definition: A building for offices, shops or other business.
  definitionZh: 用作辦公室、商店或其他商業用途的建築物。
  related: [non-domestic-building, composite-building]
- en: residential building
  zh: 住宅建築物
  zhSynonyms: [住宅樓宇, 住宅大廈]
  mainland: [居住建筑]
  chapter: "123F"
  definition: A building made up of flats or other dwellings.
  definitionZh: 由住宅單位或其他居所組成的建築物。
  related: [domestic-building, habitable-room]
- en: hotel
  zh: 酒店
  zhSynonyms: [旅館]
  definition: Premises offering short-term sleeping accommodation for payment, which need a licence to operate.
  definitionZh: 收費提供短期住宿的處所，須領牌經營。
  related: [hotel-concession, home-affairs-department]
- en: detached building
  zh: 獨立建築物
  synonyms: [detached house]
  zhSynonyms: [獨立屋]
  mainland: [独栋建筑]
  chapter: "123F"
  definition: A building that stands apart from any other, with open space around it.
  definitionZh: 不與其他建築物相連、四周留有空地的建築物。
  related: [semi-detached-building, open-space]
- en: semi-detached building
  zh: 半獨立建築物
  synonyms: [semi-detached house]
  zhSynonyms: [半獨立屋]
  mainland: [双拼住宅]
  chapter: "123F"
  definition: One of a pair of buildings joined by a shared wall.
  definitionZh: 以共用牆相連的兩幢建築物之一。
  related: [detached-building, party-wall]
- en: habitable room
  zh: 居住房間
  synonyms: [room for habitation]
  zhSynonyms: [居室]
  definition: A room for living or sleeping in, which must have natural light and ventilation.
  definitionZh: 供起居或睡眠的房間，必須有天然照明及通風。
  related: [prescribed-window, natural-lighting-and-ventilation]
- en: prescribed window
  zh: 訂明窗戶
  zhSynonyms: [訂明的窗]
  definition: A window of the size and outlook that the regulations require for a habitable room, office or kitchen.
  definitionZh: 面積及朝向符合規例對居室、辦公室或廚房所訂要求的窗。
  related: [rectangular-horizontal-plane, natural-lighting-and-ventilation]
- en: rectangular horizontal plane
  zh: 矩形水平面
  abbreviations: [RHP]
  chapter: "123F"
  definition: The notional unobstructed area outside a prescribed window that secures its light and air.
  definitionZh: 訂明窗戶外須保持無阻的假想範圍，以確保採光及通風。
  related: [prescribed-window, external-air]
- en: natural lighting and ventilation
  zh: 天然照明及通風
  synonyms: [lighting and ventilation]
  zhSynonyms: [天然採光及通風]
  mainland: [自然采光通风]
  definition: Daylight and fresh air provided through windows, in amounts related to a room's floor area.
  definitionZh: 經窗戶引入的日光及新鮮空氣，所需數量按房間面積而定。
  related: [prescribed-window, habitable-room]
- en: open air
  zh: 露天地方
  chapter: "123F"
  definition: Outdoor space that is uncovered and wide enough for a window or vent to open onto under the regulations.
  definitionZh: 沒有上蓋且闊度足夠的戶外空間，按規例可供窗戶或通風口朝向。
  related: [external-air, prescribed-window]
- en: external air
  zh: 室外
  definition: The outdoor space that a prescribed window must face directly to count for lighting and ventilation.
  definitionZh: 訂明窗戶必須直接面向的戶外空間，符合條件才可計作照明及通風。
  related: [open-air, prescribed-window]
- en: storey height
  zh: 樓層高度
  synonyms: [floor-to-floor height]
  zhSynonyms: [層高, 層與層之間的高度]
  mainland: [层高]
  definition: The vertical distance from one floor to the next, subject to a minimum for habitation and to limits on excess.
  definitionZh: 相鄰兩層樓面之間的垂直距離；居住用途設有下限，過高亦受限制。
  related: [building-height, storey]
- en: open space
  zh: 空地
  zhSynonyms: [休憩用地]
  definition: In building control, the uncovered area required beside or behind a domestic building. In town planning, land kept for recreation (休憩用地).
  definitionZh: 在建築管制中指住用建築物旁邊或後面須留有的露天範圍；在城市規劃中則指休憩用地。
  related: [service-lane, site-coverage]
- en: service lane
  zh: 通道巷
  synonyms: [scavenging lane, rear lane, back lane]
  site: [後巷]
  definition: A narrow lane behind or beside buildings for refuse collection, drains and servicing.
  definitionZh: 位於建築物後面或側面，供收集垃圾、敷設渠管及後勤用途的窄巷。
  related: [open-space, private-street]
- en: private street
  zh: 私家街道
  synonyms: [private road]
  zhSynonyms: [私家街, 私家路]
  chapter: "123"
  definition: A street on privately held land, maintained by the owners whose premises front it.
  definitionZh: 位於私人土地上、由臨街處所業主保養的街道。
  related: [access-road, street-works]
- en: access road
  zh: 通路
  chapter: "123"
  definition: A road on private land that leads to buildings used mainly for habitation and is not a street.
  definitionZh: 位於私人土地上、通往主要作居住用途的建築物而不屬街道的道路。
  related: [private-street, street-works]
- en: cul-de-sac
  zh: 盡頭路
  synonyms: [dead-end road]
  site: [掘頭路]
  mainland: [尽端路]
  chapter: "123G"
  definition: A road open at one end only, with turning space at the other.
  definitionZh: 只有一端可出入、另一端設有掉頭位的道路。
  related: [private-street, access-road]
- en: projection
  zh: 伸出物
  synonyms: [building projection]
  definition: A part that stands out from a building's face, such as a canopy, fin or balcony; those over streets are restricted.
  definitionZh: 從建築物外牆伸出的部分，例如簷篷、鰭板或露台；伸出街道上方者受到限制。
  related: [building-planning-regulations, projecting-signboard]
- en: building setback
  zh: 建築物後移
  synonyms: [setback]
  zhSynonyms: [樓宇後移]
  mainland: [建筑退界, 退线]
  definition: Keeping a building back from the street or boundary to improve airflow and the pedestrian environment.
  definitionZh: 把建築物從街道或地界退入，以改善空氣流通及行人環境。
  related: [sustainable-building-design-guidelines, building-separation]
- en: building separation
  zh: 樓宇間距
  synonyms: [building permeability]
  zhSynonyms: [建築物間距]
  mainland: [建筑间距]
  definition: Gaps between and through buildings on a large site that let wind pass and avoid a wall effect.
  definitionZh: 在大型地盤的建築物之間及之中留出空隙，讓風通過並避免屏風效應。
  related: [sustainable-building-design-guidelines, building-setback]
- en: site coverage of greenery
  zh: 綠化覆蓋率
  synonyms: [greenery coverage, greenery ratio]
  zhSynonyms: [綠化上蓋面積]
  mainland: [绿地率]
  definition: The planted share of a site, including qualifying roofs and walls.
  definitionZh: 地盤內種有植物的面積比例，包括符合條件的天台及牆面。
  related: [sustainable-building-design-guidelines, site-coverage]
- en: Sustainable Building Design Guidelines
  zh: 可持續建築設計指引
  abbreviations: [SBDG]
  synonyms: [SBD Guidelines, APP-152]
  definition: The rules on building separation, setback and greenery that a project must follow to obtain certain floor area concessions.
  definitionZh: 有關樓宇間距、後移及綠化的準則，項目須予遵從才可獲某些樓面面積寬免。
  related: [gfa-concession, building-separation, building-setback]
- en: green feature
  zh: 環保設施
  synonyms: [green and amenity features]
  zhSynonyms: [環保及適意設施]
  definition: A feature such as a balcony, sky garden or acoustic fin that the government encourages by exempting floor area.
  definitionZh: 露台、空中花園或隔聲鰭等設施，政府以豁免樓面面積鼓勵採用。
  related: [gfa-concession, utility-platform]
- en: residents' recreational facilities
  zh: 住客康樂設施
  abbreviations: [RRF]
  synonyms: [residents' clubhouse]
  zhSynonyms: [住客會所]
  definition: Shared leisure rooms for residents only, which may be exempted from gross floor area up to a limit.
  definitionZh: 只供住客共用的康樂地方，可在上限內獲豁免計入總樓面面積。
  related: [gfa-concession, common-parts]
- en: dedication
  zh: 撥供公眾使用
  synonyms: [deed of dedication, dedication for public passage]
  zhSynonyms: [撥出土地]
  definition: An owner's binding commitment to let the public pass over part of a private site.
  definitionZh: 業主作出具約束力的承諾，讓公眾在其私人地盤的某部分通行。
  related: [bonus-plot-ratio, building-setback]
- en: inaccessible roof
  zh: 非開放屋頂
  mainland: [不上人屋面]
  chapter: "123Q"
  definition: A roof that people go onto only for maintenance.
  definitionZh: 只在進行保養維修時才有人進入的屋頂。
  related: [protective-barrier, means-of-access-for-maintenance-and-repair]
- en: means of access for maintenance and repair
  zh: 保養維修通道
  synonyms: [M&R access, access for external maintenance]
  definition: Built-in provisions, such as platforms and gondola systems, for reaching a building's exterior safely.
  definitionZh: 為安全到達建築物外部而預設的設施，例如平台及吊船系統。
  related: [design-for-safety, building-construction-regulation]
- en: barrier-free access
  zh: 暢通無阻的通道
  abbreviations: [BFA]
  synonyms: [disabled access, universal access, accessibility]
  zhSynonyms: [無障礙通道, 無障礙設施]
  mainland: [无障碍设计]
  definition: Design that lets people with disabilities enter and use a building independently.
  definitionZh: 讓殘疾人士能自行進出及使用建築物的設計。
  related: [design-manual-barrier-free-access, accessible-toilet, accessible-lift]
- en: "Design Manual: Barrier Free Access"
  zh: 設計手冊：暢通無阻的通道
  abbreviations: [DMBFA]
  synonyms: [BFA 2008]
  definition: The Buildings Department's manual of obligatory and recommended accessibility standards.
  definitionZh: 屋宇署載列必須遵守及建議採用的無障礙標準的手冊。
  related: [barrier-free-access, accessible-route]
- en: accessible toilet
  zh: 暢通易達洗手間
  synonyms: [disabled toilet]
  zhSynonyms: [無障礙洗手間, 傷殘人士洗手間]
  site: [殘廁]
  mainland: [无障碍卫生间]
  definition: A toilet with the space, grab rails and call alarm that a wheelchair user needs.
  definitionZh: 設有輪椅使用者所需空間、扶手及召援鐘的洗手間。
  related: [barrier-free-access, sanitary-fitment]
- en: accessible lift
  zh: 暢通易達升降機
  synonyms: [disabled lift]
  zhSynonyms: [無障礙升降機]
  mainland: [无障碍电梯]
  chapter: "123F"
  definition: A lift sized for a wheelchair, with reachable tactile controls and audible and visual signals.
  definitionZh: 可容納輪椅，並設有易於觸及的觸覺按鈕及聲光提示的升降機。
  related: [barrier-free-access, accessible-route]
- en: accessible route
  zh: 暢通易達通道
  synonyms: [access route]
  mainland: [无障碍通道]
  definition: A continuous step-free path from the site boundary to and through a building.
  definitionZh: 由地界通往並貫穿建築物、全程沒有梯級的路徑。
  related: [barrier-free-access, tactile-guide-path]
- en: tactile guide path
  zh: 觸覺引路帶
  synonyms: [tactile path]
  zhSynonyms: [引路徑]
  mainland: [盲道]
  chapter: "123F"
  definition: A line of raised floor tiles that leads people with visual impairment to entrances and facilities.
  definitionZh: 以凸紋地磚鋪成、引領視障人士前往入口及設施的路線。
  related: [tactile-warning-strip, barrier-free-access]
- en: assistive listening system
  zh: 聆聽輔助系統
  synonyms: [induction loop system, hearing loop]
  mainland: [助听系统]
  chapter: "123F"
  definition: Equipment that sends speech directly to hearing aids or receivers at a counter or in a hall.
  definitionZh: 在櫃枱或禮堂把語音直接傳送至助聽器或接收器的設備。
  related: [barrier-free-access, design-manual-barrier-free-access]
- en: protective barrier
  zh: 防護欄障
  mainland: [防护栏杆]
  definition: A parapet or railing at a drop, high and strong enough to stop people or vehicles from falling.
  definitionZh: 設於高低差邊緣的護牆或欄杆，其高度及強度足以防止人或車輛墮下。
  related: [building-construction-regulation, inaccessible-roof]
- en: refuse storage and material recovery chamber
  zh: 垃圾及物料回收房
  abbreviations: [RSMRC]
  synonyms: [refuse chamber, refuse room]
  site: [垃圾房]
  chapter: "123H"
  definition: The central room where a building's refuse and recyclables are held for collection.
  definitionZh: 集中存放建築物的垃圾及可回收物料以待收集的房間。
  related: [gfa-concession, common-parts]
- en: sanitary fitment
  zh: 衞生設備
  synonyms: [sanitary provision, sanitary fitting, sanitary ware]
  zhSynonyms: [衛生設備, 潔具]
  mainland: [卫生器具]
  definition: A water closet, urinal, basin, bath or shower, whose minimum numbers are set by use and occupancy.
  definitionZh: 水廁、尿廁、洗手盆、浴缸或淋浴設備，最少數量按用途及人數而定。
  related: [usable-floor-area, drainage-plan]
- en: place of public entertainment
  zh: 公眾娛樂場所
  abbreviations: [PPE]
  chapter: "123"
  definition: A cinema, theatre or other venue for public shows, subject to licensing and stricter escape requirements.
  definitionZh: 戲院、劇院或其他供公眾觀賞表演的場地，須領牌並符合較嚴格的逃生要求。
  related: [food-and-environmental-hygiene-department, bamboo-theatre]
- en: restaurant licence
  zh: 食肆牌照
  synonyms: [general restaurant licence]
  zhSynonyms: [普通食肆牌照]
  site: [食牌]
  definition: The licence to run a restaurant, issued after hygiene, building safety and fire safety requirements are met.
  definitionZh: 符合衞生、樓宇安全及消防規定後獲發的經營食肆牌照。
  related: [food-and-environmental-hygiene-department, change-in-use]
- en: overall thermal transfer value
  zh: 總熱傳送值
  abbreviations: [OTTV]
  chapter: "123M"
  definition: The average heat gain through each square metre of a building's envelope, limited by law for commercial buildings and hotels.
  definitionZh: 經建築物外殼每平方米傳入的平均熱量；商業建築物及旅館的數值受法例限制。
  related: [commercial-building, hotel]
- en: building management
  zh: 大廈管理
  synonyms: [property management, estate management]
  zhSynonyms: [物業管理, 樓宇管理]
  site: [物管]
  definition: The running, upkeep and financing of a building's shared parts on behalf of its owners.
  definitionZh: 代表業主營運及保養大廈公用部分，並管理有關財務的工作。
  related: [owners-corporation, deed-of-mutual-covenant, property-manager]
- en: Building Management Ordinance
  zh: 建築物管理條例
  abbreviations: [BMO]
  synonyms: [Cap. 344]
  definition: The law on forming owners' corporations and on their meetings, accounts and procurement.
  definitionZh: 規管業主立案法團的成立，以及其會議、帳目和採購的法例。
  related: [owners-corporation, home-affairs-department]
- en: owners' corporation
  zh: 業主立案法團
  abbreviations: [OC, IO]
  synonyms: [incorporated owners]
  zhSynonyms: [法團, 業主法團]
  chapter: "123"
  definition: The legal body formed by a building's owners to manage its common parts, able to contract and to sue or be sued.
  definitionZh: 由大廈業主成立以管理公用部分的法人團體，可訂立合約、起訴及被起訴。
  related: [management-committee, common-parts, building-management-ordinance]
- en: management committee
  zh: 管理委員會
  abbreviations: [MC]
  zhSynonyms: [管委會]
  chapter: "344"
  definition: The owners elected to conduct the day-to-day business of an owners' corporation.
  definitionZh: 獲選處理業主立案法團日常事務的業主組織。
  related: [owners-corporation, general-meeting]
- en: owners' committee
  zh: 業主委員會
  zhSynonyms: [業委會]
  chapter: "344"
  definition: A body of owners set up under the deed of mutual covenant, without separate legal personality.
  definitionZh: 根據公契成立、沒有獨立法人地位的業主組織。
  related: [owners-corporation, deed-of-mutual-covenant]
- en: deed of mutual covenant
  zh: 公契
  abbreviations: [DMC]
  zhSynonyms: [大廈公契]
  mainland: [管理规约]
  chapter: "344"
  definition: The registered deed that binds all co-owners of a building and defines their shares, rights and management duties.
  definitionZh: 對大廈所有共同業主具約束力的註冊契據，界定其份數、權利及管理責任。
  related: [common-parts, management-share]
- en: common parts
  zh: 公用部分
  synonyms: [common areas]
  zhSynonyms: [公用地方]
  site: [公家地方]
  mainland: [共有部分, 共用部位]
  chapter: "344"
  definition: The parts of a building not reserved for one owner, typically its structure, stairs, lifts and main pipes.
  definitionZh: 大廈內並非由個別業主專用的部分，一般包括結構、樓梯、升降機及主要喉管。
  related: [deed-of-mutual-covenant, owners-corporation]
- en: management fee
  zh: 管理費
  synonyms: [management charge]
  mainland: [物业费]
  definition: The regular contribution that each owner pays toward a building's running costs.
  definitionZh: 各業主定期分擔大廈營運開支的款項。
  related: [management-share, special-fund]
- en: management share
  zh: 管理份數
  definition: The number allotted to a unit in the deed of mutual covenant to fix its portion of management expenses.
  definitionZh: 公契分配予各單位、用以釐定其分擔管理開支比例的數目。
  related: [management-fee, deed-of-mutual-covenant]
- en: special fund
  zh: 特別基金
  synonyms: [sinking fund, reserve fund]
  zhSynonyms: [儲備基金, 維修基金]
  mainland: [专项维修资金]
  definition: Owners' money set aside for large expenses that do not recur yearly, such as renovation or lift replacement.
  definitionZh: 業主預留作翻新或更換升降機等非每年經常開支的款項。
  related: [management-fee, major-building-repairs]
- en: general meeting
  zh: 業主大會
  abbreviations: [AGM, EGM]
  synonyms: [owners' meeting, annual general meeting]
  zhSynonyms: [法團業主大會, 業主周年大會]
  definition: A meeting of all owners that elects the committee and decides major contracts and spending.
  definitionZh: 由全體業主參與，選出委員會並議決重大合約及開支的會議。
  related: [proxy, management-committee]
- en: proxy
  zh: 委任代表
  synonyms: [proxy instrument, proxy form]
  zhSynonyms: [委任代表文書]
  site: [授權票]
  definition: A person appointed in writing to attend and vote for an owner at a meeting.
  definitionZh: 獲業主以書面委任、代其出席會議及投票的人。
  related: [general-meeting, owners-corporation]
- en: Property Management Services Authority
  zh: 物業管理業監管局
  abbreviations: [PMSA]
  zhSynonyms: [物監局]
  definition: The statutory body that licenses and disciplines property management companies and practitioners.
  definitionZh: 負責向物業管理公司及從業員發牌並執行紀律的法定機構。
  related: [licensed-property-management-company, building-management]
- en: licensed property management company
  zh: 持牌物業管理公司
  abbreviations: [PMC]
  synonyms: [property management company, management company]
  zhSynonyms: [物業管理公司]
  site: [管理公司]
  mainland: [物业公司]
  definition: A company licensed to provide property management services to buildings.
  definitionZh: 獲發牌為樓宇提供物業管理服務的公司。
  related: [property-management-services-authority, property-manager]
- en: three-nil building
  zh: 三無大廈
  definition: A building with no owners' corporation, no residents' organisation and no management company.
  definitionZh: 沒有業主立案法團、沒有居民組織，亦沒有聘用管理公司的大廈。
  related: [owners-corporation, building-rehabilitation]
- en: major building repairs
  zh: 樓宇大維修
  synonyms: [major renovation]
  zhSynonyms: [大廈維修工程]
  site: [大維修]
  definition: A building-wide programme of repairs to external walls, structure, roofs and services, paid for by the owners.
  definitionZh: 由業主集資，全面維修外牆、結構、天台及設備的工程。
  related: [large-scale-maintenance-procurement, bid-rigging]
- en: large-scale maintenance procurement
  zh: 大型維修工程採購
  chapter: "344"
  definition: The purchase of building repair works so costly per flat that stricter tendering and in-person voting rules apply.
  definitionZh: 因每個單位平均費用高昂而須遵守較嚴格招標及親自投票規定的維修工程採購。
  related: [major-building-repairs, general-meeting]
- en: bid-rigging
  zh: 圍標
  synonyms: [collusive tendering, tender rigging]
  zhSynonyms: [合謀投標]
  mainland: [串通投标, 串标]
  definition: A secret agreement among tenderers on who will win and at what price, illegal under competition law.
  definitionZh: 投標者暗中協定由誰中標及中標價的行為，違反競爭法。
  related: [smart-tender, major-building-repairs]
- en: Smart Tender
  zh: 招標妥
  zhSynonyms: ["「招標妥」樓宇復修促進服務"]
  definition: The Urban Renewal Authority's service that gives owners independent advice and an electronic tendering platform for repairs.
  definitionZh: 市區重建局為業主提供獨立意見及電子招標平台以籌辦維修的服務。
  related: [bid-rigging, building-rehabilitation]
- en: house rules
  zh: 大廈守則
  synonyms: [estate rules]
  zhSynonyms: [住戶守則]
  definition: Rules made under the deed of mutual covenant on matters such as renovation hours and use of common parts.
  definitionZh: 根據公契就裝修時間及使用公用部分等事宜訂立的規則。
  related: [deed-of-mutual-covenant, fitting-out-deposit]
- en: fitting-out deposit
  zh: 裝修按金
  synonyms: [decoration deposit, renovation deposit]
  mainland: [装修押金]
  definition: Money that a manager holds against damage to common parts during an owner's renovation.
  definitionZh: 管理人為彌補單位裝修期間可能損壞公用部分而收取的按金。
  related: [house-rules, common-parts]
- en: third party risks insurance
  zh: 第三者風險保險
  site: [第三保]
  definition: The cover that an owners' corporation must hold for death or injury to others arising from the common parts.
  definitionZh: 業主立案法團必須投購、承保因公用部分引致他人傷亡責任的保險。
  related: [owners-corporation, common-parts]
- en: occupier
  zh: 佔用人
  synonyms: [occupant]
  zhSynonyms: [住戶]
  chapter: "123"
  definition: The person who lives in or uses premises, whether or not as owner.
  definitionZh: 居於或使用處所的人，不論是否業主。
  related: [owner, closure-order]
- en: owner
  zh: 業主
  synonyms: [building owner, property owner]
  zhSynonyms: [擁有人]
  chapter: "344"
  definition: The person who holds a property or a share in it, and on whom building orders are normally served.
  definitionZh: 持有物業或其份數的人，建築物命令一般向其送達。
  related: [occupier, owners-corporation]
- en: adjoining owner
  zh: 毗鄰擁有人
  synonyms: [neighbouring owner]
  zhSynonyms: [毗鄰業主]
  chapter: "123"
  definition: The owner of land or a building next to the works, whose property may need support or protection.
  definitionZh: 工程旁邊土地或建築物的擁有人，其物業可能需要支撐或保護。
  related: [party-wall, shoring]
- en: building maintenance
  zh: 樓宇維修保養
  synonyms: [building repair]
  zhSynonyms: [樓宇維修, 樓宇保養]
  definition: The inspection, servicing and repair that keep a building safe and usable.
  definitionZh: 為保持樓宇安全及可用而進行的檢查、保養及修理。
  related: [condition-survey, major-building-repairs]
- en: condition survey
  zh: 狀況勘測
  synonyms: [building survey, pre-construction condition survey, dilapidation survey]
  zhSynonyms: [樓宇狀況勘察]
  mainland: [房屋现状调查]
  definition: A recorded inspection of a building's defects, made to plan repairs or as a baseline before nearby works.
  definitionZh: 檢查並記錄建築物的欠妥之處，用以策劃維修或作為鄰近工程動工前的基準。
  related: [building-maintenance, adjoining-owner]
- en: registered contractor
  zh: 註冊承建商
  abbreviations: [RC]
  definition: A general building, specialist or minor works contractor on a register kept by the Building Authority.
  definitionZh: 名列建築事務監督所備存名冊的一般建築、專門或小型工程承建商。
  related: [registered-general-building-contractor, registered-specialist-contractor, registered-minor-works-contractor]
- en: approved building plan
  zh: 經批准建築圖則
  synonyms: [BD approved plan, approved drawing]
  zhSynonyms: [批准圖則]
  definition: A plan that the Building Authority has approved, against which the works are built and inspected.
  definitionZh: 已獲建築事務監督批准、作為施工及驗收依據的圖則。
  related: [approval-of-plans, general-building-plan, bravo]
- en: dangerous signboard
  zh: 危險招牌
  definition: A sign so dilapidated or insecure that it may fall, whose owner can be required to remove it.
  definitionZh: 破損或不穩固而可能墮下的招牌，物主可被飭令將其拆除。
  related: [signboard, abandoned-signboard]
- en: guesthouse
  zh: 賓館
  synonyms: [guest house]
  definition: Small licensed premises offering short-term sleeping accommodation, often within a composite building.
  definitionZh: 提供短期住宿的小型持牌處所，常設於綜合用途建築物內。
  related: [hotel, home-affairs-department]
- en: building age
  zh: 樓齡
  synonyms: [age of building]
  mainland: [房龄]
  definition: The years since a building's completion, normally counted from the date of its occupation permit.
  definitionZh: 建築物落成至今的年數，一般由佔用許可證的發出日期起計。
  related: [occupation-permit, mandatory-building-inspection-scheme]
- en: joint practice note
  zh: 聯合作業備考
  abbreviations: [JPN]
  definition: Guidance issued together by the Buildings, Lands and Planning Departments on matters such as green features and development control.
  definitionZh: 屋宇署、地政總署及規劃署就環保設施和發展管制等事宜共同發出的指引。
  related: [practice-note, green-feature]
- en: wall effect
  zh: 屏風效應
  definition: The blocking of wind and views by a row of tall, closely spaced buildings.
  definitionZh: 高樓緊密排列而阻擋通風及景觀的現象。
  related: [building-separation, air-ventilation-assessment]
- en: construction
  zh: 建造
  zhSynonyms: [建築, 施工, 建設]
  definition: The work of building, altering or repairing buildings and civil engineering structures.
  definitionZh: 興建、改動或修葺建築物及土木工程構築物的工作。
  related: [contractor, construction-worker, building-works]
- en: design
  zh: 設計
  definition: Deciding the form, sizes and materials of works, and the drawings and calculations that record them.
  definitionZh: 決定工程的形式、尺寸及物料，以及記錄這些決定的圖則和計算書。
  related: [design-and-build, mix-design, design-load]
- en: ordinance
  zh: 條例
  definition: A law of Hong Kong enacted by the Legislative Council and cited by its chapter number.
  definitionZh: 由立法會制定、以章號引稱的香港法律。
  related: [buildings-ordinance, fire-safety-buildings-ordinance, construction-workers-registration-ordinance]
- en: regulation
  zh: 規例
  synonyms: [subsidiary legislation]
  zhSynonyms: [附屬法例]
  definition: Detailed rules made under an ordinance, cited by the ordinance's chapter and a letter.
  definitionZh: 根據條例訂立的詳細規定，以該條例的章號加英文字母引稱。
  related: [ordinance, code-of-practice]
- en: permit
  zh: 許可證
  definition: An official document that allows a stated activity, usually on conditions and for a limited time.
  definitionZh: 准許進行指定活動的官方文件，通常附有條件及期限。
  related: [occupation-permit, excavation-permit, licence]
- en: licence
  zh: 牌照
  synonyms: [license]
  mainland: [执照]
  definition: Official permission to carry on a trade or an activity, or to occupy land without a lease.
  definitionZh: 經營某行業、進行某活動或在沒有租契下佔用土地的官方許可。
  related: [permit, registration]
- en: registration
  zh: 註冊
  zhSynonyms: [登記]
  definition: Entry on a statutory register, without which a professional, contractor or worker may not do certain work.
  definitionZh: 名列法定名冊；未經註冊的專業人士、承建商或工人不得進行某些工作。
  related: [construction-workers-registration-card, construction-workers-registration-ordinance, authorized-person]
- en: alteration
  zh: 改動
  zhSynonyms: [改建]
  definition: A change to the layout or the structure of an existing building.
  definitionZh: 對現有建築物的布局或結構作出的更改。
  related: [alteration-and-addition-works, major-alteration]
- en: premises
  zh: 處所
  definition: A building or part of one, with its land, regarded as a place that someone occupies.
  definitionZh: 由某人佔用的建築物或其部分，連同所屬土地。
  related: [building, owner]
- en: roofed-over area
  zh: 有蓋面積
  chapter: 121
  definition: The area under the roof of a village house, which decides whether it is exempt from building control.
  definitionZh: 村屋屋頂所覆蓋的面積，用以決定該屋可否獲豁免建築管制。
  related: [new-territories-exempted-house, site-coverage]
- en: refuse storage and material recovery room
  zh: 垃圾及物料回收室
  synonyms: [refuse room]
  chapter: 123H
  definition: A room on a floor of a building where waste and recyclables are held before collection.
  definitionZh: 設於樓層內、供暫存垃圾及可回收物料以待收集的房間。
  related: [refuse-chute, recycling]
