- en: site safety
  zh: 工地安全
  synonyms: [construction safety]
  zhSynonyms: [地盤安全, 建造業安全]
  mainland: [施工安全, 安全生产]
  definition: The prevention of injury and ill health among workers and the public during construction.
  definitionZh: 在施工期間預防工人及公眾受傷或患病的工作。
  related: [safety-officer, risk-assessment, safety-plan]
- en: occupational safety and health
  zh: 職業安全及健康
  abbreviations: [OSH, OHS, H&S]
  synonyms: [health and safety]
  zhSynonyms: [職安健, 職業安全健康]
  mainland: [职业健康安全]
  definition: The field concerned with protecting people from injury and disease caused by their work.
  definitionZh: 保障在職人士免因工作而受傷或患病的範疇。
  related: [site-safety, occupational-safety-and-health-ordinance]
- en: Labour Department
  zh: 勞工處
  abbreviations: [LD]
  definition: The government department that enforces work safety law and administers employment rights and injury compensation.
  definitionZh: 執行職安健法例，並處理僱傭權益及工傷補償事宜的政府部門。
  related: [commissioner-for-labour, occupational-safety-officer]
- en: Commissioner for Labour
  zh: 勞工處處長
  abbreviations: [C for L]
  definition: The head of the Labour Department, who issues safety codes and notices and registers safety officers.
  definitionZh: 勞工處的首長，負責發出安全守則及通知書，並為安全主任註冊。
  related: [labour-department, suspension-notice]
- en: Occupational Safety and Health Council
  zh: 職業安全健康局
  abbreviations: [OSHC]
  zhSynonyms: [職安局]
  definition: The statutory body that promotes work safety through training, publicity, research and advice.
  definitionZh: 透過培訓、宣傳、研究及顧問服務推廣職安健的法定機構。
  related: [occupational-safety-and-health, labour-department]
- en: Factories and Industrial Undertakings Ordinance
  zh: 工廠及工業經營條例
  abbreviations: [FIUO]
  synonyms: [Cap. 59, F&IU Ordinance]
  definition: The main law on worker safety in industry, including construction, under which most site safety regulations are made.
  definitionZh: 規管建造業等工業工人安全的主要法例，大部分工地安全規例均據此訂立。
  related: [construction-sites-safety-regulations, general-duties, industrial-undertaking]
- en: Occupational Safety and Health Ordinance
  zh: 職業安全及健康條例
  abbreviations: [OSHO]
  synonyms: [Cap. 509]
  zhSynonyms: [職安健條例]
  definition: The law that protects employees in nearly all workplaces and provides for improvement and suspension notices.
  definitionZh: 保障幾乎所有工作地點僱員的法例，並就敦促改善通知書及暫時停工通知書訂定條文。
  related: [improvement-notice, suspension-notice]
- en: Construction Sites (Safety) Regulations
  zh: 建築地盤（安全）規例
  abbreviations: [CSSR]
  synonyms: [Cap. 59I]
  definition: The regulations on work at height, scaffolds, excavations, hoists, first aid and other site safety matters.
  definitionZh: 規管高處工作、棚架、挖掘、吊重機、急救及其他地盤安全事宜的規例。
  related: [factories-and-industrial-undertakings-ordinance, form-5]
- en: industrial undertaking
  zh: 工業經營
  chapter: "59"
  definition: The legal class of workplaces and activities, construction work among them, to which factory safety law applies.
  definitionZh: 工廠安全法例所適用的工作場所及活動類別，包括建築工程。
  related: [proprietor, factories-and-industrial-undertakings-ordinance]
- en: proprietor
  zh: 東主
  chapter: "59"
  definition: The person or company that manages or controls an industrial undertaking and bears the main safety duties for it.
  definitionZh: 管理或控制工業經營，並承擔主要安全責任的人或公司。
  related: [industrial-undertaking, general-duties]
- en: general duties
  zh: 一般責任
  synonyms: [general duties provisions]
  zhSynonyms: [一般性責任]
  definition: The broad legal duties of employers to keep workers safe, and of workers to take care and cooperate.
  definitionZh: 僱主須保障工人安全、工人須小心行事並予以合作的概括法律責任。
  related: [proprietor, reasonably-practicable]
- en: occupational safety officer
  zh: 職業安全主任
  abbreviations: [OSO]
  synonyms: [factory inspector, labour inspector]
  chapter: "59"
  definition: A Labour Department officer with power to inspect workplaces, investigate accidents and bring prosecutions.
  definitionZh: 有權巡查工作地點、調查意外及提出檢控的勞工處人員。
  related: [labour-department, improvement-notice]
- en: improvement notice
  zh: 敦促改善通知書
  abbreviations: [IN]
  zhSynonyms: [改善通知書]
  mainland: [整改通知书]
  definition: A Labour Department notice requiring a breach of safety law to be put right within a stated time.
  definitionZh: 勞工處發出的通知書，規定在指明期限內糾正違反安全法例的情況。
  related: [suspension-notice, occupational-safety-officer]
- en: suspension notice
  zh: 暫時停工通知書
  abbreviations: [SN]
  zhSynonyms: [停工通知書]
  site: [停工令]
  definition: A Labour Department notice that halts an activity or the use of plant posing an imminent risk of death or serious injury.
  definitionZh: 勞工處因有即時死亡或嚴重受傷危險而禁止進行某項活動或使用某項裝置的通知書。
  related: [improvement-notice, commissioner-for-labour]
- en: notifiable work
  zh: 須呈報的建築工程
  synonyms: [notification of construction work]
  zhSynonyms: [呈報建築工程]
  definition: Construction work that the contractor must report to the Labour Department because of its duration and workforce.
  definitionZh: 因工期及工人數目而須由承建商向勞工處呈報的建築工程。
  related: [labour-department, construction-sites-safety-regulations]
- en: safety officer
  zh: 安全主任
  abbreviations: [SO, RSO]
  synonyms: [registered safety officer]
  zhSynonyms: [註冊安全主任]
  site: [安全佬]
  mainland: [专职安全员]
  chapter: "59Z"
  definition: A registered practitioner employed to advise a contractor on safety, inspect the site and investigate accidents.
  definitionZh: 受僱向承建商提供安全意見、巡查工地及調查意外的註冊人員。
  related: [safety-supervisor, safety-inspection, safety-plan]
- en: safety supervisor
  zh: 安全督導員
  abbreviations: [SS]
  chapter: "59Z"
  definition: A site employee who assists the safety officer and checks day by day that safety standards are followed.
  definitionZh: 協助安全主任，並每日查看安全標準是否獲遵守的工地僱員。
  related: [safety-officer, safety-inspection]
- en: safety auditor
  zh: 安全審核員
  abbreviations: [RSA]
  synonyms: [registered safety auditor]
  zhSynonyms: [註冊安全審核員]
  chapter: "59AF"
  definition: A registered person who audits a contractor's safety management system.
  definitionZh: 審核承建商安全管理制度的註冊人士。
  related: [safety-audit, safety-review-officer]
- en: safety review officer
  zh: 安全查核員
  abbreviations: [SRO]
  chapter: "59AF"
  definition: A person appointed to review the safety management system of a smaller undertaking.
  definitionZh: 獲委任查核規模較小經營的安全管理制度的人。
  related: [safety-review, safety-auditor]
- en: safety representative
  zh: 安全代表
  synonyms: [safety rep]
  definition: A member of a work gang or subcontractor who watches over its safety and raises its concerns.
  definitionZh: 代表所屬工作隊伍或分判商留意安全情況並反映意見的人。
  related: [safety-committee, safety-supervisor]
- en: competent person
  zh: 合資格的人
  abbreviations: [CP]
  zhSynonyms: [合資格人士]
  chapter: "59I"
  definition: Someone appointed for a specific safety duty, such as inspecting a scaffold, who has the training and experience to do it.
  definitionZh: 獲指派執行檢查棚架等特定安全職責，並具備所需訓練及經驗的人。
  related: [competent-examiner, form-5, confined-space]
- en: competent examiner
  zh: 合資格檢驗員
  chapter: "59J"
  definition: A registered professional engineer appointed to test and examine lifting equipment and certify it as safe.
  definitionZh: 獲委任測試及檢驗起重設備，並證明其安全的註冊專業工程師。
  related: [thorough-examination, competent-person]
- en: safety management system
  zh: 安全管理制度
  abbreviations: [SMS]
  zhSynonyms: [安全管理系統]
  mainland: [安全管理体系]
  chapter: "59AF"
  definition: The organised set of policies, roles, procedures and checks by which a company controls safety.
  definitionZh: 公司用以管控安全的一整套政策、職責、程序及查核安排。
  related: [safety-policy, safety-audit]
- en: safety policy
  zh: 安全政策
  mainland: [安全方针]
  definition: Top management's signed statement of its safety commitments and objectives.
  definitionZh: 由最高管理層簽署、述明安全承諾及目標的聲明。
  related: [safety-management-system, safety-plan]
- en: safety plan
  zh: 安全計劃
  synonyms: [project safety plan, site safety plan]
  zhSynonyms: [安全計劃書]
  mainland: [安全施工方案]
  definition: The contractor's document setting out how safety will be organised and risks controlled on one project.
  definitionZh: 承建商說明如何在個別工程中組織安全工作及控制風險的文件。
  related: [safety-policy, risk-assessment]
- en: safety audit
  zh: 安全審核
  zhSynonyms: [安全稽核]
  chapter: "59AF"
  definition: A periodic, systematic assessment of how well a safety management system works, with recommended improvements.
  definitionZh: 定期及有系統地評核安全管理制度的成效，並提出改善建議。
  related: [safety-auditor, safety-review]
- en: safety review
  zh: 安全查核
  chapter: "59AF"
  definition: The simpler check of a safety management system that smaller undertakings carry out instead of an audit.
  definitionZh: 規模較小的經營用以代替安全審核、較為簡單的安全管理制度檢視。
  related: [safety-review-officer, safety-audit]
- en: safety committee
  zh: 安全委員會
  abbreviations: [SSC]
  synonyms: [site safety committee]
  zhSynonyms: [工地安全委員會]
  chapter: "59AF"
  definition: A group of managers and worker representatives that meets regularly to review safety measures.
  definitionZh: 由管理人員及工人代表組成、定期開會檢討安全措施的小組。
  related: [site-safety-management-committee, safety-representative]
- en: site safety management committee
  zh: 工地安全管理委員會
  abbreviations: [SSMC]
  definition: The regular meeting, chaired by the client's representative on public works, that monitors the contractor's safety performance.
  definitionZh: 在工務工程中由僱主代表主持、監察承建商安全表現的定期會議。
  related: [safety-committee, safety-plan]
- en: safety inspection
  zh: 安全巡查
  synonyms: [safety walk, weekly safety walk]
  zhSynonyms: [安全視察]
  mainland: [安全检查]
  definition: A tour of the site to find unsafe conditions and practices and have them corrected.
  definitionZh: 巡視工地，找出並糾正不安全的情況及做法。
  related: [safety-officer, unsafe-condition]
- en: in-house safety rules
  zh: 內部安全規則
  synonyms: [site safety rules]
  mainland: [安全规章制度]
  definition: A company's own safety instructions that everyone on its sites must follow.
  definitionZh: 公司自行訂立、其工地所有人員均須遵守的安全指示。
  related: [safety-management-system, safety-induction]
- en: Pay for Safety Scheme
  zh: 支付安全計劃
  abbreviations: [PFSS]
  definition: A contract arrangement that pays separately for safety items actually delivered, taking them out of price competition.
  definitionZh: 就實際完成的安全項目另行付款的合約安排，使安全開支不受競投價格影響。
  related: [independent-safety-auditing-scheme, site-safety-cycle]
- en: Independent Safety Auditing Scheme
  zh: 獨立安全稽核計劃
  abbreviations: [ISAS]
  synonyms: [Independent Safety Audit Scheme]
  zhSynonyms: [獨立安全審核計劃]
  definition: A scheme in which accredited outside auditors score the safety management of public sector contracts.
  definitionZh: 由認可的外間稽核員為公營工程合約的安全管理評分的計劃。
  related: [safety-audit, pay-for-safety-scheme]
- en: site safety cycle
  zh: 安全施工程序
  abbreviations: [SSC]
  synonyms: [safe working cycle]
  zhSynonyms: [工地安全施工程序]
  definition: A routine of daily, weekly and monthly safety activities, from the morning briefing to the final tidy-up.
  definitionZh: 每日、每周及每月循環進行的安全活動，由早會以至收工前的整理。
  related: [morning-briefing, hazard-identification-activity]
- en: morning briefing
  zh: 早會
  synonyms: [morning assembly, pre-work briefing]
  zhSynonyms: [安全早會]
  mainland: [班前会]
  definition: A gathering before work for warm-up exercises, safety messages and a check of protective equipment.
  definitionZh: 開工前的集會，內容包括熱身運動、安全訊息及檢查防護裝備。
  related: [site-safety-cycle, toolbox-talk]
- en: hazard identification activity
  zh: 危害識別活動
  abbreviations: [HIA, KY]
  mainland: [危险预知活动]
  definition: A short discussion in which a gang names the dangers of the day's job and agrees on precautions.
  definitionZh: 工作隊伍簡短討論當日工作的危險，並議定預防措施。
  related: [site-safety-cycle, pointing-and-calling]
- en: pointing and calling
  zh: 指差呼稱
  mainland: [手指口述]
  definition: The practice of pointing at an item and saying its condition aloud to avoid lapses of attention.
  definitionZh: 以手指向目標並高聲說出其狀況，藉此避免疏忽的做法。
  related: [hazard-identification-activity, site-safety-cycle]
- en: toolbox talk
  zh: 工地座談會
  abbreviations: [TBT]
  synonyms: [toolbox meeting, toolbox training]
  zhSynonyms: [工具箱會議, 工具箱講座]
  mainland: [班前安全讲话]
  definition: A brief training session at the workplace on one safety topic relevant to the job.
  definitionZh: 在工作地點就一項與工序有關的安全課題進行的簡短訓練。
  related: [morning-briefing, safety-induction]
- en: safety induction
  zh: 入職安全訓練
  synonyms: [induction training, site induction]
  zhSynonyms: [工地入職訓練]
  mainland: [入场安全教育]
  definition: The briefing on a site's hazards, rules and emergency arrangements given to every newcomer.
  definitionZh: 向每名新到工地的人講解工地危害、規則及應急安排的訓練。
  related: [toolbox-talk, green-card]
- en: mandatory basic safety training
  zh: 強制性基本安全訓練
  abbreviations: [MBST]
  synonyms: [green card course]
  zhSynonyms: [平安卡課程]
  site: [平安咭班]
  definition: The recognised course that a person must pass before being employed on construction work.
  definitionZh: 受僱從事建築工程前必須修畢的認可課程。
  related: [green-card, safety-induction]
- en: green card
  zh: 平安卡
  synonyms: [Construction Industry Safety Training Certificate, safety card]
  zhSynonyms: [平安咭, 建造業安全訓練證明書]
  site: [綠卡, 綠咭]
  definition: The renewable certificate showing that a worker has passed basic safety training; it must be carried on site.
  definitionZh: 證明工人已通過基本安全訓練的證明書，須定期續期並在工地隨身攜帶。
  related: [mandatory-basic-safety-training, silver-card]
- en: silver card
  zh: 銀卡
  synonyms: [specified trade safety training certificate]
  zhSynonyms: [銀咭, 指定行業安全訓練證書]
  site: [超級平安卡, 超級平安咭]
  definition: The certificate of further safety training for workers in specified higher-risk trades.
  definitionZh: 指定高風險工種的工人完成進階安全訓練後獲發的證書。
  related: [green-card, mandatory-basic-safety-training]
- en: design for safety
  zh: 建築設計安全
  abbreviations: [DfS, CDM]
  synonyms: [construction design and management, safety by design]
  zhSynonyms: [安全設計]
  definition: Removing or reducing, at the design stage, the risks of building, maintaining and demolishing a structure.
  definitionZh: 在設計階段消除或減低日後建造、維修及拆卸時的風險。
  related: [hierarchy-of-controls, risk-assessment]
- en: Smart Site Safety System
  zh: 安全智慧工地系統
  abbreviations: ["4S", SSSS]
  mainland: [智慧工地]
  definition: A network of sensors, cameras and wearable devices that reports site hazards to a central platform as they arise.
  definitionZh: 由感應器、鏡頭及穿戴裝置組成的網絡，把工地危險即時傳送至中央管理平台。
  related: [smart-helmet, site-safety]
- en: smart helmet
  zh: 智能安全帽
  synonyms: [smart safety helmet]
  definition: A helmet with sensors that report the wearer's location and condition and can raise an alarm.
  definitionZh: 裝有感應器的安全帽，可傳送佩戴者的位置及狀況並發出警報。
  related: [smart-site-safety-system, safety-helmet]
- en: Considerate Contractors Site Award Scheme
  zh: 公德地盤嘉許計劃
  abbreviations: [CCSAS]
  definition: An annual award for sites with good safety, environmental and neighbourly practice.
  definitionZh: 每年嘉許在安全、環保及顧及鄰里方面表現良好地盤的計劃。
  related: [safety-culture, construction-safety-week]
- en: safety culture
  zh: 安全文化
  definition: The shared attitudes and habits that decide how seriously an organisation treats safety.
  definitionZh: 機構上下共有、決定其對安全重視程度的態度及習慣。
  related: [safety-policy, unsafe-act]
- en: Construction Safety Week
  zh: 建造業安全周
  zhSynonyms: [建造業安全週]
  definition: An annual campaign of conferences, visits and awards that promotes accident-free sites.
  definitionZh: 每年以研討會、參觀及頒獎推廣工地零意外的活動。
  related: [safety-culture, considerate-contractors-site-award-scheme]
- en: safety alert
  zh: 職安警示
  synonyms: [work safety alert]
  zhSynonyms: [安全警示]
  definition: A short bulletin issued after a serious accident to describe it and remind the industry of precautions.
  definitionZh: 嚴重意外後發出的簡報，概述事故並提醒業界採取預防措施。
  related: [labour-department, accident-investigation]
- en: hazard
  zh: 危害
  zhSynonyms: [危險源]
  mainland: [危险有害因素]
  definition: Anything with the potential to cause injury, illness or damage.
  definitionZh: 任何可能引致受傷、疾病或損毀的事物。
  related: [risk-assessment, unsafe-condition]
- en: risk assessment
  zh: 風險評估
  abbreviations: [RA]
  zhSynonyms: [危險評估]
  definition: Identifying the hazards of a job, judging how likely and severe harm would be, and choosing controls.
  definitionZh: 識別工作的危害、衡量傷害的可能性及嚴重程度，並選定控制措施。
  related: [hazard, risk-matrix, hierarchy-of-controls]
- en: dynamic risk assessment
  zh: 動態風險評估
  abbreviations: [DRA]
  definition: Reassessing risk on the spot as the work or its surroundings change.
  definitionZh: 因應工序或環境的變化，在現場即時重新評估風險。
  related: [risk-assessment, hazard-identification-activity]
- en: job hazard analysis
  zh: 工作危害分析
  abbreviations: [JHA, JSA]
  synonyms: [job safety analysis]
  zhSynonyms: [工作安全分析]
  definition: Breaking a task into steps and listing the hazards and precautions of each.
  definitionZh: 把工作分拆為步驟，逐一列出危害及預防措施。
  related: [risk-assessment, safe-system-of-work]
- en: risk matrix
  zh: 風險矩陣
  definition: A grid of likelihood against severity used to rank risks.
  definitionZh: 以可能性及嚴重程度為兩軸、用以評定風險等級的表格。
  related: [risk-assessment, hazard]
- en: hierarchy of controls
  zh: 風險控制層級
  synonyms: [hierarchy of control]
  definition: "The order of preference for safety measures: elimination, substitution, engineering controls, administrative controls and, last, protective equipment."
  definitionZh: 安全措施的優先次序：消除、替代、工程控制、行政控制，最後才是個人防護裝備。
  related: [risk-assessment, personal-protective-equipment]
- en: safe system of work
  zh: 安全工作系統
  abbreviations: [SSOW]
  synonyms: [safe working procedure]
  zhSynonyms: [安全工作制度]
  mainland: [安全操作规程]
  definition: A defined way of doing a job, drawn from its risk assessment, that removes or controls the hazards.
  definitionZh: 根據風險評估制訂、能消除或控制危害的既定工作方法。
  related: [permit-to-work, risk-assessment]
- en: permit to work
  zh: 工作許可證
  abbreviations: [PTW]
  synonyms: [work permit]
  zhSynonyms: [工作許可證制度]
  mainland: [作业许可证, 作业票]
  definition: A signed, time-limited authority to start a high-risk job after its precautions have been checked.
  definitionZh: 查核預防措施後簽發、准許在限時內進行高風險工作的文件。
  related: [hot-work, confined-space, lockout-tagout]
- en: reasonably practicable
  zh: 合理地切實可行
  abbreviations: [ALARP, SFAIRP]
  synonyms: [so far as is reasonably practicable, as low as reasonably practicable]
  zhSynonyms: [合理切實可行]
  definition: The legal test that requires a precaution unless its cost and trouble are grossly out of proportion to the risk.
  definitionZh: 一項法律準則：除非所需代價與風險極不相稱，否則須採取有關預防措施。
  related: [general-duties, risk-assessment]
- en: unsafe act
  zh: 不安全行為
  synonyms: [unsafe behaviour]
  mainland: [违章作业]
  definition: Something a person does or omits that makes an accident more likely.
  definitionZh: 增加意外機會的個人行為或疏忽。
  related: [unsafe-condition, near-miss]
- en: unsafe condition
  zh: 不安全情況
  zhSynonyms: [不安全環境]
  mainland: [安全隐患]
  definition: A state of the workplace or equipment that could cause an accident.
  definitionZh: 工作地點或設備存在可引致意外的狀況。
  related: [unsafe-act, hazard]
- en: housekeeping
  zh: 工地整理
  synonyms: [site tidiness, good housekeeping]
  zhSynonyms: [工場整理, 工地整潔]
  mainland: [文明施工]
  definition: Keeping work areas and routes clean, orderly and free of waste and obstructions.
  definitionZh: 保持工作區及通道清潔整齊，沒有廢料及障礙物。
  related: [slip-and-trip, site-safety-cycle]
- en: safety sign
  zh: 安全標誌
  synonyms: [safety signage]
  zhSynonyms: [安全告示]
  definition: A sign in a standard shape and colour that prohibits, warns, instructs or shows the way to safety.
  definitionZh: 以標準形狀及顏色表示禁止、警告、指令或安全方向的標誌。
  related: [exclusion-zone, hazard]
- en: exclusion zone
  zh: 禁區
  synonyms: [danger zone, no-entry zone, fatal zone]
  zhSynonyms: [危險區域]
  mainland: [警戒区]
  definition: An area fenced off to keep people away from lifting, moving plant or demolition.
  definitionZh: 為使人遠離吊運、移動機械或拆卸工作而圍封的範圍。
  related: [lifting-operation, safety-sign]
- en: safe means of access
  zh: 安全進出途徑
  synonyms: [safe access and egress]
  zhSynonyms: [安全通道]
  definition: A sound, unobstructed route by which workers reach and leave their place of work.
  definitionZh: 供工人往返工作地方、穩固而暢通的路徑。
  related: [gangway, stair-tower, ladder]
- en: lone working
  zh: 單獨工作
  synonyms: [working alone]
  definition: Working out of sight and hearing of anyone who could help in an emergency.
  definitionZh: 在無人看見或聽見、遇事時難以即時獲援的情況下工作。
  related: [standby-person, risk-assessment]
- en: personal protective equipment
  zh: 個人防護裝備
  abbreviations: [PPE]
  zhSynonyms: [個人防護設備]
  mainland: [劳动防护用品, 劳保用品]
  definition: Items worn to protect the user against hazards that other measures have not removed.
  definitionZh: 穿戴在身上，以抵禦其他措施未能消除的危害的裝備。
  related: [safety-helmet, safety-shoes, safety-harness]
- en: safety helmet
  zh: 安全帽
  synonyms: [hard hat, helmet]
  zhSynonyms: [安全頭盔]
  site: [頭盔]
  definition: A rigid hat with an inner cradle that protects the head from falling objects and knocks.
  definitionZh: 設有內襯帽箍的硬帽，保護頭部免受墮物及碰撞所傷。
  related: [chin-strap, personal-protective-equipment]
- en: chin strap
  zh: 帽帶
  synonyms: [Y-type chin strap]
  zhSynonyms: [下頷帶, Y型帽帶]
  mainland: [下颏带]
  definition: The strap that keeps a helmet on the head during a fall.
  definitionZh: 在跌倒或墮下時使安全帽不致脫落的帶子。
  related: [safety-helmet, personal-protective-equipment]
- en: safety shoes
  zh: 安全鞋
  synonyms: [safety footwear]
  site: [鋼頭鞋]
  mainland: [劳保鞋]
  definition: Shoes with protective toecaps and soles that resist slipping and nails.
  definitionZh: 設有護趾鞋頭及防滑防刺穿鞋底的鞋。
  related: [safety-boots, personal-protective-equipment]
- en: safety boots
  zh: 安全靴
  synonyms: [safety wellingtons]
  site: [安全水鞋]
  definition: High protective footwear, often waterproof, for mud, wet concrete and rough ground.
  definitionZh: 高筒防護鞋，多能防水，適用於泥濘、濕混凝土及崎嶇地面。
  related: [safety-shoes, personal-protective-equipment]
- en: reflective vest
  zh: 反光背心
  synonyms: [high-visibility vest, hi-vis, safety vest]
  site: [反光衣]
  definition: A fluorescent garment with reflective bands that makes the wearer visible to drivers and operators.
  definitionZh: 附有反光帶的螢光衣物，使司機及操作員容易看見穿着者。
  related: [personal-protective-equipment, signaller]
- en: safety goggles
  zh: 護目鏡
  synonyms: [goggles, eye protector, safety glasses]
  zhSynonyms: [護眼用具, 安全眼鏡]
  site: [眼罩]
  definition: Eyewear that keeps out flying particles, dust and splashes.
  definitionZh: 阻擋飛濺碎屑、塵埃及液體的護眼裝備。
  related: [face-shield, abrasive-wheel]
- en: face shield
  zh: 防護面罩
  synonyms: [visor]
  zhSynonyms: [面罩]
  definition: A clear screen that covers the whole face against sparks, fragments and splashes.
  definitionZh: 遮蓋整個面部的透明護罩，阻擋火花、碎片及飛濺液體。
  related: [safety-goggles, welding-shield]
- en: welding shield
  zh: 焊接面罩
  synonyms: [welding helmet, welding mask]
  site: [燒焊面罩]
  definition: A mask with a dark filter that protects a welder's eyes and face from the arc.
  definitionZh: 裝有深色濾光鏡的面罩，保護焊工的眼及面部免受弧光傷害。
  related: [face-shield, hot-work]
- en: protective gloves
  zh: 防護手套
  synonyms: [safety gloves, gloves]
  site: [勞工手套]
  mainland: [劳保手套]
  definition: Gloves chosen to resist cuts, heat, chemicals or electricity.
  definitionZh: 按需要選用以防割、隔熱、防化學品或絕緣的手套。
  related: [personal-protective-equipment, protective-clothing]
- en: ear plug
  zh: 耳塞
  synonyms: [earplug]
  definition: A small hearing protector inserted in the ear canal.
  definitionZh: 塞入耳道的小型聽覺保護器。
  related: [ear-muff, ear-protection-zone]
- en: ear muff
  zh: 耳罩
  synonyms: [ear defender, earmuff]
  definition: A hearing protector with padded cups that seal around the ears.
  definitionZh: 以軟墊罩杯密封雙耳的聽覺保護器。
  related: [ear-plug, occupational-deafness]
- en: respirator
  zh: 呼吸器
  abbreviations: [RPE]
  synonyms: [respiratory protective equipment]
  zhSynonyms: [呼吸防護設備]
  site: [豬嘴]
  mainland: [防毒面具]
  definition: A close-fitting mask that filters dust, fume or vapour. It gives no protection where oxygen is lacking.
  definitionZh: 緊貼面部以過濾塵埃、煙霧或蒸氣的面罩，在缺氧環境不能提供保護。
  related: [dust-mask, breathing-apparatus]
- en: dust mask
  zh: 防塵口罩
  synonyms: [N95 mask, particulate mask]
  site: [口罩]
  definition: A light, usually disposable mask that filters airborne particles.
  definitionZh: 過濾空氣中微粒的輕便口罩，多為即棄式。
  related: [respirator, silicosis]
- en: breathing apparatus
  zh: 呼吸器具
  abbreviations: [BA, SCBA]
  synonyms: [approved breathing apparatus, self-contained breathing apparatus]
  zhSynonyms: [認可呼吸器具]
  mainland: [空气呼吸器]
  definition: Equipment that supplies clean air from a cylinder or air line for work or rescue in a dangerous atmosphere.
  definitionZh: 由氣瓶或氣喉供應清潔空氣的設備，用於在危險空氣環境中工作或救援。
  related: [confined-space, respirator]
- en: protective clothing
  zh: 防護衣物
  synonyms: [coverall]
  zhSynonyms: [保護衣]
  mainland: [防护服]
  chapter: "59AD"
  definition: Garments that keep asbestos, chemicals, heat or sparks off the body.
  definitionZh: 使身體免受石棉、化學品、高溫或火花傷害的衣物。
  related: [personal-protective-equipment, protective-gloves]
- en: life jacket
  zh: 救生衣
  definition: A buoyant vest worn for work over or near water.
  definitionZh: 在水上或近水處工作時穿着的浮力背心。
  related: [lifebuoy, personal-protective-equipment]
- en: lifebuoy
  zh: 救生圈
  synonyms: [life ring]
  site: [水泡]
  definition: A floating ring with a line, kept ready to throw to a person in the water.
  definitionZh: 繫有繩索的浮圈，備作拋給墮水者。
  related: [life-jacket, emergency-plan]
- en: work at height
  zh: 高處工作
  abbreviations: [WAH]
  synonyms: [working at height, work above ground]
  zhSynonyms: [高空工作, 離地工作]
  mainland: [高处作业, 高空作业]
  definition: Work in any position from which a person could fall and be injured.
  definitionZh: 在任何可能令人墮下受傷的位置進行的工作。
  related: [working-platform, safety-harness, fall-from-height]
- en: fall from height
  zh: 人體從高處墮下
  synonyms: [fall of person from height]
  zhSynonyms: [高處墮下, 高空墮下]
  mainland: [高处坠落]
  definition: An accident in which a person drops to a lower level; a leading cause of death in construction.
  definitionZh: 有人跌落較低處的意外，是建造業的主要致命原因之一。
  related: [work-at-height, edge-protection]
- en: safety harness
  zh: 安全吊帶
  synonyms: [full body harness, harness]
  zhSynonyms: [全身式安全帶, 全身式安全吊帶, 降傘式安全帶]
  mainland: [五点式安全带]
  chapter: "59F"
  definition: Straps around the shoulders, chest and thighs that hold the wearer upright and spread the force of an arrested fall.
  definitionZh: 環繞肩、胸及大腿的帶具，在止墮時使佩戴者保持直立並分散衝力。
  related: [lanyard, independent-lifeline, safety-belt]
- en: safety belt
  zh: 安全帶
  chapter: "59I"
  definition: The legal and everyday name for body-worn fall protection, harnesses included. A waist belt alone is unsuitable for arresting a fall.
  definitionZh: 穿戴式防墮裝備的法定及日常名稱，包括安全吊帶；單用腰帶不適合作止墮用途。
  related: [safety-harness, anchorage-point]
- en: lanyard
  zh: 懸掛繩
  synonyms: [safety lanyard, twin lanyard]
  site: [尾繩]
  mainland: [安全绳]
  definition: A short rope or webbing that links a harness to an anchorage or lifeline.
  definitionZh: 把安全吊帶連接至繫穩物或救生繩的短繩或織帶。
  related: [energy-absorber, safety-harness]
- en: energy absorber
  zh: 緩衝器
  synonyms: [shock absorber]
  zhSynonyms: [能量吸收器]
  mainland: [缓冲包]
  definition: A pack in a lanyard that tears open under load to limit the force on a falling person.
  definitionZh: 懸掛繩上受力時撕開的部件，用以減低墮下者所受衝力。
  related: [lanyard, fall-arrest-system]
- en: independent lifeline
  zh: 獨立救生繩
  synonyms: [lifeline, vertical lifeline]
  zhSynonyms: [救生繩]
  mainland: [生命绳]
  definition: A rope fixed to its own anchorage, separate from the scaffold or platform, to which a worker's harness is attached.
  definitionZh: 固定於獨立繫穩物、不依附棚架或平台的繩索，供工人扣上安全吊帶。
  related: [fall-arrester, anchorage-point]
- en: horizontal lifeline
  zh: 水平救生繩
  synonyms: [static line]
  zhSynonyms: [橫向救生繩]
  mainland: [水平生命线]
  definition: A cable strung between anchors along which a worker can move while staying attached.
  definitionZh: 張設於錨點之間的纜索，讓工人移動時仍保持繫扣。
  related: [independent-lifeline, anchorage-point]
- en: fall arrester
  zh: 防墮器
  synonyms: [rope grab, fall arrestor]
  zhSynonyms: [防墮扣]
  mainland: [自锁器]
  definition: A device that slides along a lifeline and locks on it when the user falls.
  definitionZh: 沿救生繩滑動、在使用者墮下時自動鎖緊的裝置。
  related: [independent-lifeline, retractable-fall-arrester]
- en: retractable fall arrester
  zh: 回捲式防墮器
  abbreviations: [SRL]
  synonyms: [inertia reel, self-retracting lifeline]
  mainland: [速差自控器]
  definition: A spring-loaded reel that pays out line during normal movement and brakes on a sudden pull.
  definitionZh: 正常移動時收放繩索、遇急速拉扯即煞停的彈簧捲盤。
  related: [fall-arrester, fall-arrest-system]
- en: anchorage point
  zh: 繫穩物
  synonyms: [anchor point]
  zhSynonyms: [繫穩點, 錨固點, 錨點]
  mainland: [挂点]
  definition: A fixing or part of a structure strong enough to hold a lanyard or lifeline in a fall.
  definitionZh: 強度足以在有人墮下時繫住懸掛繩或救生繩的裝置或結構部分。
  related: [independent-lifeline, safety-harness]
- en: karabiner
  zh: 安全扣
  synonyms: [carabiner, snap hook]
  mainland: [安全钩]
  definition: A metal connector with a locking gate that joins the parts of a fall protection system.
  definitionZh: 設有可鎖活門的金屬扣，用以連接防墮系統各部分。
  related: [lanyard, anchorage-point]
- en: fall arrest system
  zh: 防墮系統
  synonyms: [fall protection, fall arresting system]
  zhSynonyms: [防墮裝置]
  mainland: [坠落防护系统]
  definition: A harness, connector and anchorage that together stop a fall before the person strikes anything.
  definitionZh: 由安全吊帶、連接件及繫穩物組成，在墮下者撞及物件前將其止住的系統。
  related: [safety-harness, work-at-height]
- en: safety net
  zh: 安全網
  synonyms: [fall arrest net]
  mainland: [安全平网]
  definition: A net slung below a work area to catch a falling person.
  definitionZh: 張掛於工作位置下方、用以接住墮下者的網。
  related: [work-at-height, scaffold-net]
- en: edge protection
  zh: 樓邊防護
  synonyms: [floor edge protection]
  zhSynonyms: [樓邊圍欄]
  mainland: [临边防护]
  definition: Guard rails and toe boards along an open edge of a floor, roof or excavation.
  definitionZh: 沿樓面、天台或挖掘處的無遮擋邊緣裝設的護欄及底護板。
  related: [guard-rail, floor-opening]
- en: floor opening
  zh: 樓面孔洞
  synonyms: [slab opening]
  zhSynonyms: [地洞]
  mainland: [洞口]
  definition: A hole in a floor through which people or objects could fall unless it is covered or fenced.
  definitionZh: 樓面上的孔洞，如不覆蓋或圍封，人或物件可由此墮下。
  related: [opening-cover, edge-protection]
- en: opening cover
  zh: 孔洞覆蓋物
  synonyms: [hole cover]
  mainland: [洞口盖板]
  definition: A strong, fixed and clearly marked lid over a floor opening.
  definitionZh: 蓋於樓面孔洞上、堅固穩妥並有清楚標示的蓋板。
  related: [floor-opening, fall-from-height]
- en: lift shaft gate
  zh: 升降機槽閘門
  synonyms: [lift shaft protection]
  mainland: [电梯井防护门]
  definition: A lockable temporary gate across a lift landing opening until the permanent doors are fitted.
  definitionZh: 在永久層門裝妥前，封閉升降機槽口的可上鎖臨時閘門。
  related: [lift-shaft-platform, floor-opening]
- en: falling object
  zh: 高空墮物
  synonyms: [dropped object]
  zhSynonyms: [墮下物件]
  mainland: [高空坠物, 物体打击]
  definition: A tool, material or fragment that drops from height and may strike someone below.
  definitionZh: 從高處跌下、可能擊中下方人士的工具、物料或碎塊。
  related: [toe-board, catch-fan, tool-lanyard]
- en: tool lanyard
  zh: 工具繩
  synonyms: [tool strap, tool tether]
  zhSynonyms: [手工具防墮繩]
  site: [手尾繩]
  definition: A cord that ties a hand tool to the worker so that it cannot drop.
  definitionZh: 把手工具繫於工人身上以防跌下的繩。
  related: [falling-object, work-at-height]
- en: ladder
  zh: 梯子
  synonyms: [straight ladder]
  zhSynonyms: [直梯]
  site: [梯]
  chapter: "59I"
  definition: Portable rungs between two stiles, meant for access and not as a place of work.
  definitionZh: 兩邊梯框之間裝有橫檔的可攜工具，用於上落而非作工作台。
  related: [stepladder, step-platform]
- en: stepladder
  zh: 摺梯
  synonyms: [A-frame ladder, folding ladder, step ladder]
  zhSynonyms: [人字梯]
  site: [A字梯]
  definition: A hinged self-supporting ladder, discouraged for work above ground because it tips easily.
  definitionZh: 可摺合而自行站立的梯子，因容易翻側而不宜用於離地工作。
  related: [ladder, step-platform]
- en: step platform
  zh: 梯台
  synonyms: [platform ladder, podium step]
  mainland: [平台梯]
  definition: A light set of steps with a guarded standing platform, used instead of a ladder.
  definitionZh: 頂部設有護欄平台的輕便梯級，用以代替梯子。
  related: [hop-up-platform, stepladder]
- en: hop-up platform
  zh: 功夫櫈
  synonyms: [hop-up]
  zhSynonyms: [功夫凳]
  mainland: [马凳]
  definition: A low folding platform for light indoor work just above floor level.
  definitionZh: 可摺合的矮工作台，供室內稍為離地的輕巧工作使用。
  related: [step-platform, working-platform]
- en: rope access
  zh: 繩索技術
  synonyms: [industrial rope access, abseiling]
  zhSynonyms: [工業繩索技術]
  site: [游繩]
  mainland: [绳索作业]
  definition: Reaching a work position while suspended on a working rope, with a separate backup rope.
  definitionZh: 以工作繩懸吊並另設後備繩，以到達工作位置的方法。
  related: [work-at-height, anchorage-point]
- en: fragile roof
  zh: 易碎屋頂
  synonyms: [fragile surface]
  definition: Roof sheeting or a skylight that may break under a person's weight.
  definitionZh: 可能因承受不了人的重量而破裂的屋頂板或天窗。
  related: [fall-from-height, safety-net]
- en: suspension trauma
  zh: 懸吊創傷
  synonyms: [suspension intolerance]
  definition: Fainting and circulatory failure caused by hanging motionless in a harness, which makes prompt rescue essential.
  definitionZh: 在安全吊帶中靜止懸吊引致的昏厥及血液循環衰竭，故須迅速施救。
  related: [safety-harness, emergency-plan]
- en: confined space
  zh: 密閉空間
  mainland: [有限空间, 受限空间]
  chapter: "59AE"
  definition: An enclosed place, such as a manhole, tank or sewer, where gas, lack of oxygen, heat or inflow could overcome a worker.
  definitionZh: 沙井、缸或污水渠等圍封的地方，工人在內可因氣體、缺氧、高溫或液體湧入而遇險。
  related: [certified-worker, atmospheric-testing, standby-person]
- en: certified worker
  zh: 核准工人
  abbreviations: [CW]
  zhSynonyms: [密閉空間核准工人]
  chapter: "59AE"
  definition: An adult who holds a recognised training certificate for work in confined spaces.
  definitionZh: 持有認可訓練證明書、可在密閉空間工作的成年人。
  related: [confined-space, competent-person]
- en: standby person
  zh: 候命人員
  synonyms: [standby man, top man]
  mainland: [监护人]
  definition: The person who stays outside a confined space, keeps contact with those inside and calls for rescue.
  definitionZh: 留守密閉空間外、與內裏工人保持聯絡並在有需要時求救的人。
  related: [confined-space, rescue-tripod]
- en: gas detector
  zh: 氣體探測器
  synonyms: [multi-gas detector, gas monitor]
  zhSynonyms: [氣體測試儀]
  mainland: [气体检测仪]
  definition: An instrument that measures oxygen and toxic or flammable gases and sounds an alarm.
  definitionZh: 量度氧氣及有毒或易燃氣體濃度並發出警報的儀器。
  related: [atmospheric-testing, lower-explosive-limit]
- en: atmospheric testing
  zh: 氣體測試
  synonyms: [gas test, air testing]
  zhSynonyms: [空氣測試]
  mainland: [气体检测]
  definition: Measuring the air in a confined space before entry and throughout the work.
  definitionZh: 在進入密閉空間前及工作期間量度其中的空氣成分。
  related: [gas-detector, oxygen-deficiency]
- en: oxygen deficiency
  zh: 缺氧
  synonyms: [oxygen-deficient atmosphere]
  definition: Too little oxygen in the air for safe breathing, caused by rusting, decay or displacement by another gas.
  definitionZh: 空氣含氧量不足以安全呼吸，可因生銹、腐化或被其他氣體排擠所致。
  related: [asphyxiation, forced-ventilation]
- en: hydrogen sulphide
  zh: 硫化氫
  abbreviations: [H2S]
  synonyms: [hydrogen sulfide]
  definition: A highly toxic gas from sewage and sludge that smells of bad eggs but quickly deadens the sense of smell.
  definitionZh: 由污水及淤泥釋出的劇毒氣體，帶臭蛋味，但會迅速令嗅覺麻痺。
  related: [confined-space, gas-detector]
- en: carbon monoxide
  zh: 一氧化碳
  abbreviations: [CO]
  definition: An odourless poisonous gas from engines and fires that builds up in poorly ventilated places.
  definitionZh: 由引擎或燃燒產生的無味有毒氣體，會在通風不良處積聚。
  related: [gas-detector, forced-ventilation]
- en: lower explosive limit
  zh: 爆炸下限
  abbreviations: [LEL]
  synonyms: [lower flammable limit]
  definition: The lowest concentration of a gas or vapour in air that can ignite.
  definitionZh: 氣體或蒸氣在空氣中可被點燃的最低濃度。
  related: [gas-detector, flammable-liquid]
- en: forced ventilation
  zh: 強制通風
  synonyms: [forced air ventilation]
  mainland: [机械送风]
  definition: Blowing fresh air into a work space to supply oxygen and dilute harmful gases.
  definitionZh: 把新鮮空氣吹入工作空間，以供應氧氣並稀釋有害氣體。
  related: [confined-space, local-exhaust-ventilation]
- en: rescue tripod
  zh: 救援三腳架
  synonyms: [tripod and winch]
  definition: A three-legged frame with a winch set over a manhole to lift a worker out.
  definitionZh: 架於沙井口並裝有絞盤的三腳支架，用以把工人吊出。
  related: [confined-space, standby-person]
- en: reviving apparatus
  zh: 復甦器具
  synonyms: [resuscitator]
  zhSynonyms: [復甦器]
  definition: Equipment that delivers oxygen or air to a casualty who is not breathing properly.
  definitionZh: 向呼吸困難或停止的傷者輸送氧氣或空氣的器具。
  related: [breathing-apparatus, cardiopulmonary-resuscitation]
- en: specified risk
  zh: 指明危險
  chapter: "59AE"
  definition: One of the dangers that make an enclosed place a confined space in law, such as explosion, asphyxiation, overheating or drowning.
  definitionZh: 令圍封地方在法律上成為密閉空間的各類危險，例如爆炸、窒息、體溫過高或遇溺。
  related: [confined-space, asphyxiation]
- en: asphyxiation
  zh: 窒息
  synonyms: [suffocation, asphyxia]
  definition: Loss of consciousness or death because the body is deprived of oxygen.
  definitionZh: 身體因得不到氧氣而失去知覺或死亡。
  related: [oxygen-deficiency, confined-space]
- en: work in compressed air
  zh: 壓縮空氣中工作
  synonyms: [compressed air work, hyperbaric work]
  zhSynonyms: [高氣壓工作]
  mainland: [带压作业]
  definition: Work in a pressurised chamber, such as a tunnelling machine's cutterhead, entered through an air lock under medical control.
  definitionZh: 在醫學監督下經氣閘進入加壓艙進行的工作，例如在隧道鑽挖機刀盤內工作。
  related: [decompression-sickness, medical-examination]
- en: decompression sickness
  zh: 減壓病
  synonyms: [the bends, compressed air illness, caisson disease]
  zhSynonyms: [潛水夫病]
  definition: Illness from gas bubbles that form in the body when pressure is reduced too quickly.
  definitionZh: 氣壓下降過快，體內形成氣泡而引起的疾病。
  related: [work-in-compressed-air, occupational-disease]
- en: hot work
  zh: 熱工序
  synonyms: [hot works]
  zhSynonyms: [高溫工作, 明火工序, 熱作業, 動火工作]
  mainland: [动火作业]
  definition: Welding, cutting, grinding or other work that produces flame or sparks, normally controlled by permit.
  definitionZh: 焊接、切割、打磨等產生火焰或火花的工作，一般須以許可證管制。
  related: [permit-to-work, fire-watch]
- en: fire watch
  zh: 防火監察員
  synonyms: [fire watcher]
  mainland: [看火人]
  definition: A person with an extinguisher who watches for ignition during hot work and for a time afterwards.
  definitionZh: 在熱工序進行期間及完成後一段時間，備有滅火筒留意火警的人。
  related: [hot-work, permit-to-work]
- en: flashback arrestor
  zh: 防止回火器
  synonyms: [flashback arrester]
  zhSynonyms: [回火防止器]
  site: [防回火掣]
  mainland: [阻火器]
  definition: A device on gas welding equipment that stops a flame from travelling back to the cylinder.
  definitionZh: 裝於氣體焊接設備上、阻止火焰倒燒至氣瓶的裝置。
  related: [gas-cylinder, hot-work]
- en: gas cylinder
  zh: 氣瓶
  synonyms: [gas bottle]
  site: [氣樽, 風煤樽]
  definition: A pressure container for oxygen, acetylene or other gas, to be kept upright, secured and away from heat.
  definitionZh: 盛載氧氣、乙炔等氣體的壓力容器，須直立繫穩並遠離熱源。
  related: [flashback-arrestor, hot-work]
- en: flammable liquid
  zh: 易燃液體
  synonyms: [inflammable liquid]
  definition: A liquid such as thinner or petrol whose vapour ignites easily at ordinary temperatures.
  definitionZh: 天拿水或汽油等在常溫下蒸氣容易着火的液體。
  related: [hazardous-substance, lower-explosive-limit]
- en: lockout-tagout
  zh: 上鎖掛牌
  abbreviations: [LOTO]
  synonyms: [lock out tag out, lock-off]
  definition: Isolating a power source and locking and labelling it so that nobody can switch it on during work.
  definitionZh: 隔離能源後上鎖並掛上警告牌，以免工作期間被人啟動。
  related: [permit-to-work, live-work]
- en: electric shock
  zh: 觸電
  synonyms: [electrocution]
  zhSynonyms: [電擊]
  definition: Injury caused by electric current passing through the body.
  definitionZh: 電流通過身體所造成的傷害。
  related: [live-work, voltage-reducing-device]
- en: live work
  zh: 帶電工作
  synonyms: [live working]
  mainland: [带电作业]
  definition: Work on or near energised conductors, to be done only when isolation is impracticable and under special precautions.
  definitionZh: 在帶電導體上或附近工作，只可在無法隔離電源並已採取特別措施時進行。
  related: [electric-shock, lockout-tagout]
- en: voltage reducing device
  zh: 自動降壓器
  abbreviations: [VRD]
  zhSynonyms: [防電擊裝置]
  definition: A device that lowers a welding set's output voltage whenever no arc is struck.
  definitionZh: 在沒有電弧時自動降低電焊機輸出電壓的裝置。
  related: [electric-shock, hot-work]
- en: machine guard
  zh: 機械護罩
  synonyms: [safety guard, machine guarding]
  zhSynonyms: [護罩]
  mainland: [防护罩]
  definition: A cover or barrier that keeps people away from a machine's blades and moving parts.
  definitionZh: 防止人接觸機械刀片及活動部分的罩或屏障。
  related: [emergency-stop, abrasive-wheel]
- en: emergency stop
  zh: 緊急停止掣
  synonyms: [emergency stop button, e-stop]
  site: [急停掣]
  mainland: [急停按钮]
  definition: A prominent control that halts a machine at once.
  definitionZh: 可令機械即時停止的當眼控制掣。
  related: [machine-guard, lockout-tagout]
- en: abrasive wheel
  zh: 砂輪
  synonyms: [grinding wheel, grinding disc]
  site: [磨碟]
  definition: A grinding or cutting disc that can burst if it is damaged, wrongly mounted or run too fast.
  definitionZh: 打磨或切割用的輪片，如有損壞、安裝不當或轉速過高可能爆裂。
  related: [machine-guard, safety-goggles]
- en: cartridge-operated fixing tool
  zh: 槍彈推動打釘工具
  synonyms: [powder-actuated tool, cartridge tool]
  site: [石屎槍]
  mainland: [射钉枪]
  chapter: "59R"
  definition: A tool that fires a pin into concrete or steel with an explosive cartridge; its operator needs a certificate.
  definitionZh: 以火藥槍彈把釘打入混凝土或鋼材的工具，操作員須持有證明書。
  related: [safety-goggles, ear-muff]
- en: lifting operation
  zh: 吊運工作
  synonyms: [lifting work, lifting]
  zhSynonyms: [起重作業, 吊運]
  site: [吊嘢]
  mainland: [吊装作业]
  definition: Raising, moving and setting down a load with a crane or other lifting appliance.
  definitionZh: 以起重機或其他起重機械提升、移動及放下負荷物。
  related: [lifting-plan, signaller, safe-working-load]
- en: lifting plan
  zh: 吊運計劃
  synonyms: [lift plan]
  zhSynonyms: [吊運方案]
  mainland: [吊装方案]
  definition: A document that fixes the crane, position, gear, route and people for a lift.
  definitionZh: 訂明吊運所用起重機、位置、裝置、路線及人員的文件。
  related: [lifting-operation, lifting-supervisor]
- en: lifting supervisor
  zh: 吊運督導員
  zhSynonyms: [吊運監督]
  definition: The person who controls a lift on site and sees that it follows the lifting plan.
  definitionZh: 在現場管控吊運，確保按吊運計劃進行的人。
  related: [lifting-plan, signaller]
- en: signaller
  zh: 訊號員
  synonyms: [signalman, banksman]
  zhSynonyms: [信號員]
  mainland: [信号工]
  definition: A trained person who directs a crane operator or driver by hand signal or radio.
  definitionZh: 以手號或對講機指揮起重機操作員或司機的曾受訓人員。
  related: [hand-signal, lifting-operation]
- en: hand signal
  zh: 手號
  zhSynonyms: [手勢訊號]
  mainland: [指挥手势]
  definition: One of the standard gestures that tell an operator to hoist, lower, slew or stop.
  definitionZh: 指示操作員提升、降下、轉動或停止的標準手勢。
  related: [signaller, lifting-operation]
- en: safe working load
  zh: 安全操作負荷
  abbreviations: [SWL, WLL]
  synonyms: [working load limit]
  zhSynonyms: [安全負荷]
  mainland: [额定起重量, 安全工作载荷]
  chapter: "59J"
  definition: The greatest load that a lifting appliance or piece of gear is certified to carry in use.
  definitionZh: 起重機械或起重裝置經證明可在使用時承受的最大負荷。
  related: [overloading, thorough-examination]
- en: thorough examination
  zh: 徹底檢驗
  site: [驗機]
  chapter: "59J"
  definition: A competent examiner's detailed periodic check of lifting equipment, recorded on a statutory form.
  definitionZh: 合資格檢驗員定期對起重設備所作的詳細檢查，結果記於法定表格。
  related: [competent-examiner, safe-working-load]
- en: tag line
  zh: 導繩
  synonyms: [guide rope]
  zhSynonyms: [牽引繩]
  mainland: [溜绳]
  definition: A rope tied to a suspended load so that workers can steady it from a distance.
  definitionZh: 繫於吊起負荷物的繩，讓工人在遠處控制其擺動。
  related: [lifting-operation, exclusion-zone]
- en: overloading
  zh: 超載
  zhSynonyms: [超荷]
  site: [過重]
  definition: Putting more load on a crane, platform or vehicle than it is rated to carry.
  definitionZh: 令起重機、平台或車輛承受超出其額定值的負荷。
  related: [safe-working-load, overturning]
- en: overturning
  zh: 翻倒
  synonyms: [toppling]
  zhSynonyms: [傾覆, 翻側]
  site: [反車]
  definition: The tipping over of plant or a structure when the forces on it exceed its resistance to rotation.
  definitionZh: 機械或構築物因受力超出其抗傾能力而傾倒。
  related: [outrigger, overloading]
- en: blind spot
  zh: 盲點
  mainland: [盲区]
  definition: An area around a vehicle or machine that its operator cannot see.
  definitionZh: 車輛或機械周圍操作員看不見的範圍。
  related: [reversing-video-device, signaller]
- en: reversing video device
  zh: 倒車視像裝置
  abbreviations: [RVD]
  synonyms: [reversing camera]
  site: [倒車鏡頭]
  mainland: [倒车影像]
  definition: A camera and cab display showing the area behind a vehicle or machine.
  definitionZh: 顯示車輛或機械後方情況的鏡頭及駕駛室屏幕。
  related: [blind-spot, signaller]
- en: trench collapse
  zh: 坑道坍塌
  synonyms: [cave-in]
  zhSynonyms: [泥土塌下]
  site: [冧泥]
  mainland: [塌方]
  definition: The sudden fall of an unsupported trench side, which can bury those inside.
  definitionZh: 沒有支撐的坑壁突然塌下，可活埋坑內的人。
  related: [trench-shoring, dangerous-occurrence]
- en: occupational disease
  zh: 職業病
  definition: An illness caused by exposure at work; those prescribed by law are notifiable and attract compensation.
  definitionZh: 因工作接觸有害因素而引起的疾病；法例訂明的職業病須予呈報並可獲補償。
  related: [pneumoconiosis, occupational-deafness]
- en: pneumoconiosis
  zh: 肺塵埃沉着病
  zhSynonyms: [肺塵埃沉著病]
  site: [肺積塵]
  mainland: [尘肺病]
  definition: Permanent scarring of the lungs from breathing silica or asbestos dust.
  definitionZh: 因吸入矽石或石棉塵埃而造成的永久性肺部纖維化。
  related: [silicosis, pneumoconiosis-compensation-fund-board]
- en: silicosis
  zh: 矽肺病
  zhSynonyms: [矽肺]
  mainland: [硅肺]
  definition: The lung disease caused by fine silica dust from drilling, cutting or grinding rock and concrete.
  definitionZh: 因吸入鑽鑿、切割或打磨石材及混凝土所產生的微細矽塵而引起的肺病。
  related: [pneumoconiosis, dust-mask]
- en: mesothelioma
  zh: 間皮瘤
  definition: A cancer of the lining of the lung or abdomen that appears decades after exposure to asbestos.
  definitionZh: 接觸石棉數十年後出現的胸膜或腹膜癌症。
  related: [pneumoconiosis, occupational-disease]
- en: occupational deafness
  zh: 職業性失聰
  synonyms: [noise-induced hearing loss]
  mainland: [职业性噪声聋]
  definition: Permanent hearing loss caused by years of work in loud noise.
  definitionZh: 長年在高噪音環境工作而造成的永久聽力損失。
  related: [noise-assessment, ear-muff]
- en: noise assessment
  zh: 噪音評估
  synonyms: [workplace noise assessment]
  definition: A competent person's measurement of workers' noise exposure to decide what protection is needed.
  definitionZh: 由合資格的人量度工人的噪音暴露量，以決定所需的保護措施。
  related: [daily-personal-noise-exposure, ear-protection-zone]
- en: ear protection zone
  zh: 聽覺保護區
  synonyms: [hearing protection zone]
  definition: A signed area so noisy that everyone in it must wear hearing protectors.
  definitionZh: 設有標示的高噪音範圍，區內人士均須佩戴聽覺保護器。
  related: [ear-muff, noise-assessment]
- en: daily personal noise exposure
  zh: 每日個人噪音暴露量
  abbreviations: [LEPd]
  chapter: "59T"
  definition: A worker's total noise dose over a day, expressed as an equivalent eight-hour level.
  definitionZh: 工人一天內承受的噪音總量，以八小時等效聲級表示。
  related: [noise-assessment, occupational-deafness]
- en: hand-arm vibration
  zh: 手臂震動
  abbreviations: [HAV]
  zhSynonyms: [手部及手臂震動]
  mainland: [手传振动]
  definition: Vibration passed from power tools into the hands, which in time damages nerves and blood vessels.
  definitionZh: 由機動工具傳至手部的震動，日久會損害神經及血管。
  related: [occupational-disease, musculoskeletal-disorder]
- en: musculoskeletal disorder
  zh: 筋骨勞損
  abbreviations: [MSD]
  zhSynonyms: [肌骨骼疾病]
  mainland: [肌肉骨骼疾患]
  definition: Pain or damage in muscles, tendons or joints from heavy, repetitive or awkward work.
  definitionZh: 因費力、重複或姿勢不良的工作而引起的肌肉、肌腱或關節痛楚及損傷。
  related: [manual-handling, occupational-disease]
- en: occupational exposure limit
  zh: 職業衞生標準
  abbreviations: [OEL]
  zhSynonyms: [職業接觸限值]
  definition: The airborne concentration of a substance below which nearly all workers can breathe it without harm.
  definitionZh: 空氣中某物質的濃度上限；低於此值，絕大部分工人吸入後不會受損。
  related: [hazardous-substance, local-exhaust-ventilation]
- en: safety data sheet
  zh: 安全資料表
  abbreviations: [SDS, MSDS]
  synonyms: [material safety data sheet]
  zhSynonyms: [物料安全資料表]
  mainland: [化学品安全技术说明书]
  definition: A supplier's document on a chemical's hazards, handling, storage and first aid.
  definitionZh: 供應商就化學品的危害、處理、貯存及急救方法提供的文件。
  related: [hazardous-substance, flammable-liquid]
- en: hazardous substance
  zh: 危險物質
  synonyms: [dangerous substance, hazardous chemical]
  zhSynonyms: [有害物質]
  mainland: [危险化学品]
  definition: A material that can harm people because it is toxic, corrosive, irritant, flammable or explosive.
  definitionZh: 因具毒性、腐蝕性、刺激性、易燃或爆炸性而可傷人的物料。
  related: [safety-data-sheet, occupational-exposure-limit]
- en: welding fume
  zh: 焊接煙霧
  mainland: [焊接烟尘]
  definition: Fine metal particles and gases given off in welding that harm the lungs.
  definitionZh: 焊接時釋出、會損害肺部的金屬微粒及氣體。
  related: [local-exhaust-ventilation, respirator]
- en: local exhaust ventilation
  zh: 局部抽氣
  abbreviations: [LEV]
  zhSynonyms: [局部抽氣系統]
  mainland: [局部排风]
  definition: Extraction that captures dust or fume at its source before anyone breathes it.
  definitionZh: 在塵埃或煙霧被人吸入前於源頭將其抽走的通風方法。
  related: [welding-fume, forced-ventilation]
- en: medical examination
  zh: 身體檢查
  synonyms: [health check, medical surveillance]
  site: [驗身]
  mainland: [职业健康检查]
  definition: A doctor's check of fitness for work, required by law for jobs such as asbestos, tunnel and compressed air work.
  definitionZh: 由醫生評定是否適宜工作的檢查；石棉、隧道及壓縮空氣等工作依法必須進行。
  related: [occupational-disease, work-in-compressed-air]
- en: heat stress
  zh: 熱壓力
  zhSynonyms: [暑熱壓力]
  mainland: [热应激]
  definition: The strain on the body from hot, humid conditions combined with physical work and clothing.
  definitionZh: 炎熱潮濕的環境加上體力勞動及衣着對身體造成的負荷。
  related: [heat-stroke, heat-stress-at-work-warning]
- en: heat stroke
  zh: 中暑
  synonyms: [heatstroke]
  mainland: [热射病]
  definition: A life-threatening rise in body temperature, with confusion or collapse, that needs immediate cooling and an ambulance.
  definitionZh: 體溫急升並出現神志不清或昏迷的致命情況，須即時降溫及召喚救護車。
  related: [heat-exhaustion, heat-stress]
- en: heat exhaustion
  zh: 熱衰竭
  definition: Dizziness, nausea and weakness from losing water and salt through heavy sweating.
  definitionZh: 因大量出汗流失水分及鹽分而引起的頭暈、噁心及虛弱。
  related: [heat-stroke, heat-stress]
- en: first aid
  zh: 急救
  definition: Immediate care given to an injured or ill person until medical help arrives.
  definitionZh: 在醫護人員到達前給予傷病者的即時護理。
  related: [first-aider, first-aid-box]
- en: first aider
  zh: 急救員
  synonyms: [person trained in first aid]
  zhSynonyms: [曾受急救訓練的人]
  definition: A person on site who holds a valid first aid certificate.
  definitionZh: 工地上持有有效急救證書的人。
  related: [first-aid, cardiopulmonary-resuscitation]
- en: first aid box
  zh: 急救箱
  synonyms: [first aid kit]
  site: [藥箱]
  definition: A marked container of dressings and other first aid supplies, stocked to suit the size of the workforce.
  definitionZh: 有清楚標示、按工人數目存放敷料及其他急救用品的箱。
  related: [first-aid, stretcher]
- en: automated external defibrillator
  zh: 自動體外心臟去顫器
  abbreviations: [AED]
  synonyms: [defibrillator]
  zhSynonyms: [自動心臟除顫器]
  mainland: [自动体外除颤器]
  definition: A portable device that analyses heart rhythm and gives a shock to treat cardiac arrest.
  definitionZh: 能分析心律並施以電擊、救治心臟驟停的手提儀器。
  related: [cardiopulmonary-resuscitation, first-aider]
- en: cardiopulmonary resuscitation
  zh: 心肺復甦法
  abbreviations: [CPR]
  mainland: [心肺复苏术]
  definition: Chest compressions and rescue breaths that keep blood circulating when the heart has stopped.
  definitionZh: 在心臟停頓時以胸外按壓及人工呼吸維持血液循環的方法。
  related: [automated-external-defibrillator, first-aid]
- en: stretcher
  zh: 擔架
  zhSynonyms: [擔架床]
  definition: A portable bed for carrying a casualty.
  definitionZh: 用以搬運傷者的輕便床架。
  related: [first-aid, emergency-plan]
- en: emergency plan
  zh: 緊急應變計劃
  synonyms: [emergency response plan, emergency preparedness, emergency procedure]
  mainland: [应急预案]
  definition: Arrangements for raising the alarm, rescue and evacuation in a fire, collapse, storm or serious accident.
  definitionZh: 就火警、倒塌、風暴或嚴重意外訂定的報警、救援及疏散安排。
  related: [emergency-drill, assembly-point]
- en: emergency drill
  zh: 緊急演習
  synonyms: [rescue drill]
  zhSynonyms: [應急演習]
  mainland: [应急演练]
  definition: A rehearsal that tests whether people and equipment can carry out the emergency plan.
  definitionZh: 測試人員及設備能否執行緊急應變計劃的演練。
  related: [emergency-plan, assembly-point]
- en: assembly point
  zh: 集合點
  synonyms: [muster point]
  zhSynonyms: [緊急集合處]
  definition: The safe place where people gather to be counted after an evacuation.
  definitionZh: 疏散後供眾人集合點名的安全地點。
  related: [emergency-plan, emergency-drill]
- en: industrial accident
  zh: 工業意外
  synonyms: [accident, work accident, site accident]
  zhSynonyms: [工地意外]
  mainland: [生产安全事故]
  definition: An event arising from work in an industrial undertaking that injures or kills someone.
  definitionZh: 在工業經營中因工作而發生、引致傷亡的事故。
  related: [reportable-accident, work-injury, accident-investigation]
- en: fatal accident
  zh: 致命意外
  synonyms: [fatality]
  zhSynonyms: [致命工業意外]
  mainland: [死亡事故]
  definition: An accident that causes death, which must be notified promptly to the Labour Department and the police.
  definitionZh: 引致死亡的意外，須迅速通知勞工處及警方。
  related: [industrial-accident, suspension-notice]
- en: reportable accident
  zh: 須呈報意外
  zhSynonyms: [須予呈報意外]
  definition: A work accident that causes death or more than three days' incapacity, the basis of site accident statistics.
  definitionZh: 引致死亡或喪失工作能力超過三天的工作意外，是工地意外統計的依據。
  related: [accident-rate, form-2]
- en: dangerous occurrence
  zh: 危險事故
  chapter: "59F"
  definition: A serious event of a listed kind, such as a crane collapse or explosion, that must be reported even if nobody is hurt.
  definitionZh: 起重機倒塌或爆炸等法例列明的嚴重事件，即使無人受傷亦須呈報。
  related: [near-miss, reportable-accident]
- en: near miss
  zh: 險失事故
  synonyms: [close call]
  zhSynonyms: [險生意外]
  mainland: [未遂事故]
  definition: An event that hurt nobody but easily could have.
  definitionZh: 沒有造成傷害，但極有可能釀成傷害的事件。
  related: [dangerous-occurrence, unsafe-act]
- en: serious bodily injury
  zh: 嚴重身體傷害
  synonyms: [serious injury]
  zhSynonyms: [重傷]
  definition: An injury grave enough to need hospital admission, which triggers prompt notification of the accident.
  definitionZh: 嚴重至須入院的損傷，有關意外須迅速呈報。
  related: [reportable-accident, fatal-accident]
- en: accident investigation
  zh: 意外調查
  synonyms: [incident investigation]
  mainland: [事故调查]
  definition: Finding the immediate and underlying causes of an accident so that it is not repeated.
  definitionZh: 找出意外的直接及根本原因，以免重演。
  related: [industrial-accident, safety-officer]
- en: accident rate
  zh: 意外率
  synonyms: [accident rate per 1000 workers, incidence rate]
  zhSynonyms: [每千名工人意外率]
  mainland: [事故率]
  definition: The number of accidents in a year for every thousand workers.
  definitionZh: 每年每一千名工人的意外宗數。
  related: [accident-frequency-rate, reportable-accident]
- en: accident frequency rate
  zh: 意外頻率
  abbreviations: [AFR]
  definition: The number of reportable accidents for a set number of hours worked, 100,000 on Hong Kong public works.
  definitionZh: 每若干工時的須呈報意外宗數；香港工務工程以十萬工時計算。
  related: [accident-rate, lost-time-injury]
- en: lost time injury
  zh: 損失工時工傷
  abbreviations: [LTI]
  definition: An injury that keeps a worker off work beyond the day of the accident.
  definitionZh: 令工人在意外當日之後仍不能上班的損傷。
  related: [accident-frequency-rate, work-injury]
- en: slip and trip
  zh: 滑倒及絆倒
  synonyms: [slips trips and falls]
  zhSynonyms: [滑倒、絆倒或在同一高度跌倒]
  site: [跣親]
  definition: A fall on the same level caused by a wet, uneven or cluttered surface.
  definitionZh: 因地面濕滑、不平或有雜物而在同一高度跌倒。
  related: [housekeeping, industrial-accident]
- en: employees' compensation
  zh: 僱員補償
  abbreviations: [EC]
  synonyms: [workmen's compensation, workers' compensation]
  zhSynonyms: [工傷補償]
  site: [工傷賠償]
  mainland: [工伤待遇]
  definition: The payments an employer must make, regardless of fault, for injury, disease or death arising from employment.
  definitionZh: 不論過失，僱主均須就僱員因工受傷、患病或死亡而支付的款項。
  related: [employees-compensation-ordinance, periodical-payment, loss-of-earning-capacity]
- en: Employees' Compensation Ordinance
  zh: 僱員補償條例
  abbreviations: [ECO]
  synonyms: [Cap. 282]
  definition: The law that sets up no-fault compensation for work injuries and makes insurance compulsory for employers.
  definitionZh: 訂立不論過失的工傷補償制度，並強制僱主投保的法例。
  related: [employees-compensation, employees-compensation-insurance]
- en: employees' compensation insurance
  zh: 僱員補償保險
  abbreviations: [ECI]
  synonyms: [EC insurance, labour insurance]
  zhSynonyms: [勞工保險]
  site: [勞保]
  mainland: [工伤保险]
  definition: The compulsory policy covering an employer's statutory and common law liability for work injuries.
  definitionZh: 強制投購的保險，承保僱主就工傷所負的法定及普通法責任。
  related: [employees-compensation, common-law-damages]
- en: work injury
  zh: 工傷
  synonyms: [injury at work, occupational injury]
  zhSynonyms: [因工受傷, 職業傷害]
  definition: An injury from an accident that arises out of and in the course of employment.
  definitionZh: 在受僱期間因工遭遇意外而受的傷。
  related: [form-2, employees-compensation]
- en: Form 2
  zh: 表格2
  synonyms: [notice of accident]
  zhSynonyms: [表格二]
  site: [報工傷]
  definition: The employer's notice to the Labour Department of a work accident causing death or more than three days' incapacity.
  definitionZh: 僱主就引致死亡或喪失工作能力超過三天的工傷意外向勞工處呈交的通知。
  related: [work-injury, employees-compensation-ordinance]
- en: periodical payment
  zh: 按期付款
  zhSynonyms: [工傷病假錢]
  site: [五分四糧]
  definition: The payment, at four-fifths of lost earnings, that an employer makes while an injured employee is temporarily unable to work.
  definitionZh: 受傷僱員暫時喪失工作能力期間，僱主按其收入損失五分之四支付的款項。
  related: [work-injury-sick-leave, employees-compensation]
- en: work injury sick leave
  zh: 工傷病假
  synonyms: [temporary incapacity]
  zhSynonyms: [暫時喪失工作能力]
  site: [工傷假]
  mainland: [停工留薪期]
  definition: Certified absence from work while recovering from a work injury.
  definitionZh: 因工傷而經證明須缺勤休養的期間。
  related: [periodical-payment, medical-assessment]
- en: loss of earning capacity
  zh: 喪失賺取收入能力
  synonyms: [permanent incapacity]
  zhSynonyms: [永久喪失工作能力]
  definition: The assessed percentage by which an injury permanently reduces ability to earn, used to calculate compensation.
  definitionZh: 經評定損傷永久削弱賺取收入能力的百分率，用以計算補償。
  related: [medical-assessment, certificate-of-assessment]
- en: medical assessment
  zh: 判傷
  synonyms: [work injury assessment]
  zhSynonyms: [工傷評估]
  mainland: [劳动能力鉴定]
  definition: The examination by an assessment board that decides an injured employee's sick leave and permanent loss of earning capacity.
  definitionZh: 由評估委員會進行的檢查，以評定受傷僱員所需病假及永久喪失賺取收入能力的程度。
  related: [certificate-of-assessment, loss-of-earning-capacity]
- en: certificate of assessment
  zh: 評估證明書
  synonyms: [Form 7]
  zhSynonyms: [表格7]
  site: [判傷紙]
  definition: The document that records an assessment board's findings on a work injury.
  definitionZh: 記錄評估委員會工傷評估結果的文件。
  related: [medical-assessment, loss-of-earning-capacity]
- en: common law damages
  zh: 普通法損害賠償
  synonyms: [common law claim, personal injury claim]
  zhSynonyms: [疏忽索償]
  definition: Money awarded to an injured worker who proves negligence or breach of duty, less any employees' compensation received.
  definitionZh: 受傷工人證明他人疏忽或違反責任後獲判的賠償，當中須扣除已收取的僱員補償。
  related: [employees-compensation, employees-compensation-insurance]
- en: Pneumoconiosis Compensation Fund Board
  zh: 肺塵埃沉着病補償基金委員會
  abbreviations: [PCFB]
  definition: The statutory body that compensates sufferers of pneumoconiosis and mesothelioma from a levy on construction and quarrying.
  definitionZh: 以建造業及石礦業徵款向肺塵埃沉着病及間皮瘤患者發放補償的法定機構。
  related: [pneumoconiosis, mesothelioma]
- en: Employees Compensation Assistance Fund
  zh: 僱員補償援助基金
  abbreviations: [ECAF]
  definition: A fund of last resort for injured employees who cannot recover their entitlement from an employer or insurer.
  definitionZh: 為無法向僱主或保險公司討回應得補償的受傷僱員而設的最後援助基金。
  related: [employees-compensation, employees-compensation-insurance]
- en: occupational rehabilitation
  zh: 工傷復康
  synonyms: [work injury rehabilitation]
  zhSynonyms: [職業復康]
  mainland: [工伤康复]
  definition: Treatment and retraining that help an injured worker recover and return to work.
  definitionZh: 協助受傷工人康復並重投工作的治療及訓練。
  related: [work-injury, work-injury-sick-leave]
- en: registered construction worker
  zh: 註冊建造業工人
  synonyms: [registered worker, worker registration]
  zhSynonyms: [註冊工人, 工人註冊]
  chapter: "583"
  definition: A person on the statutory register of workers, and so allowed to carry out construction work on a site.
  definitionZh: 名列法定工人名冊、因而可在工地進行建造工作的人。
  related: [registered-general-worker, registered-skilled-worker, construction-workers-registration-card]
- en: registered general worker
  zh: 註冊普通工人
  abbreviations: [RGW]
  chapter: "583"
  definition: A worker registered without a trade qualification, who may do skilled work only under instruction and supervision.
  definitionZh: 沒有工種資格的註冊工人，一般只可在指示及督導下從事技術工作。
  related: [registered-construction-worker, green-card]
- en: registered skilled worker
  zh: 註冊熟練技工
  abbreviations: [RSW]
  site: [註冊大工]
  chapter: "583"
  definition: A worker registered in a trade division on the strength of a trade test or equivalent qualification.
  definitionZh: 憑技能測試或同等資格在某工種分項註冊的工人。
  related: [registered-semi-skilled-worker, trade-division]
- en: registered semi-skilled worker
  zh: 註冊半熟練技工
  abbreviations: [RSSW]
  site: [註冊中工]
  chapter: "583"
  definition: A worker registered in a trade division on the strength of an intermediate trade test or equivalent qualification.
  definitionZh: 憑中級工藝測試或同等資格在某工種分項註冊的工人。
  related: [registered-skilled-worker, trade-division]
- en: trade division
  zh: 指定工種分項
  synonyms: [designated trade division]
  zhSynonyms: [工種分項]
  chapter: "583"
  definition: One of the listed categories of skill in which a worker can register as skilled or semi-skilled.
  definitionZh: 工人可註冊為熟練或半熟練技工的各個法定技能類別。
  related: [registered-skilled-worker, designated-workers-for-designated-skills]
- en: daily attendance record
  zh: 每日出勤紀錄
  abbreviations: [DAR]
  synonyms: [daily record]
  zhSynonyms: [每日出勤記錄]
  mainland: [考勤记录]
  definition: The record of registered workers on a site each day, taken from their cards and submitted by the principal contractor.
  definitionZh: 透過註冊證記錄每日到工地的註冊工人，並由總承建商呈交的紀錄。
  related: [site-access-control, registered-construction-worker]
- en: site access control
  zh: 工地出入管制
  synonyms: [site turnstile]
  mainland: [实名制门禁]
  definition: Card readers, biometric checks and gates that admit only authorised people and record their attendance.
  definitionZh: 以讀卡器、生物辨識及閘機限制只准獲授權者進入，並記錄其出勤。
  related: [daily-attendance-record, site-entrance]
- en: Construction Workers Registration Board
  zh: 建造業工人註冊委員會
  abbreviations: [CWRB]
  definition: The board under the Construction Industry Council that oversees the worker registration system.
  definitionZh: 建造業議會轄下監督工人註冊制度的委員會。
  related: [registered-construction-worker, construction-workers-registration-ordinance]
- en: Hong Kong Observatory
  zh: 香港天文台
  abbreviations: [HKO]
  zhSynonyms: [天文台]
  definition: The government's weather service, whose warnings trigger site precautions and whose records support weather claims.
  definitionZh: 政府的氣象部門；工地按其警告採取預防措施，其紀錄亦是天氣索償的依據。
  related: [tropical-cyclone-warning-signal, rainstorm-warning-signal]
- en: tropical cyclone warning signal
  zh: 熱帶氣旋警告信號
  synonyms: [typhoon signal]
  zhSynonyms: [颱風信號]
  site: [風球]
  mainland: [台风预警信号]
  definition: One of the numbered signals 1, 3, 8, 9 and 10 that warn of winds from a tropical cyclone.
  definitionZh: 就熱帶氣旋風力發出的一、三、八、九及十號警告信號。
  related: [strong-wind-signal-no-3, gale-or-storm-signal-no-8, typhoon-precautions]
- en: Standby Signal No. 1
  zh: 一號戒備信號
  abbreviations: [T1]
  synonyms: [typhoon signal no. 1, No. 1 signal]
  site: [一號風球, 一號波]
  definition: The signal that a tropical cyclone is within about 800 km and may affect Hong Kong.
  definitionZh: 表示有熱帶氣旋集結於香港約800公里範圍內並可能影響本港的信號。
  related: [tropical-cyclone-warning-signal, typhoon-precautions]
- en: Strong Wind Signal No. 3
  zh: 三號強風信號
  abbreviations: [T3]
  synonyms: [typhoon signal no. 3, No. 3 signal]
  site: [三號風球, 三號波]
  definition: The signal for sustained winds of 41 to 62 km/h, at which exposed work at height and lifting normally stop.
  definitionZh: 表示持續風速達每小時41至62公里的信號，戶外高處及吊運工作一般須停止。
  related: [tropical-cyclone-warning-signal, gale-or-storm-signal-no-8]
- en: Gale or Storm Signal No. 8
  zh: 八號烈風或暴風信號
  abbreviations: [T8]
  synonyms: [typhoon signal no. 8, No. 8 signal, typhoon 8]
  zhSynonyms: [八號颱風信號]
  site: [八號風球, 八號波]
  definition: The signal for sustained winds of 63 to 117 km/h, at which sites and most businesses close.
  definitionZh: 表示持續風速達每小時63至117公里的信號，工地及大部分機構會停工。
  related: [tropical-cyclone-warning-signal, extreme-conditions]
- en: Increasing Gale or Storm Signal No. 9
  zh: 九號烈風或暴風風力增強信號
  abbreviations: [T9]
  synonyms: [typhoon signal no. 9, No. 9 signal]
  site: [九號風球, 九號波]
  definition: The signal that gale or storm winds are strengthening significantly or are expected to.
  definitionZh: 表示烈風或暴風的風力正在或預料會顯著加強的信號。
  related: [gale-or-storm-signal-no-8, hurricane-signal-no-10]
- en: Hurricane Signal No. 10
  zh: 十號颶風信號
  abbreviations: [T10]
  synonyms: [typhoon signal no. 10, No. 10 signal]
  site: [十號風球, 十號波]
  definition: The highest cyclone signal, for sustained winds of 118 km/h or more.
  definitionZh: 最高級別的熱帶氣旋信號，表示持續風速達每小時118公里或以上。
  related: [tropical-cyclone-warning-signal, extreme-conditions]
- en: typhoon
  zh: 颱風
  synonyms: [tropical cyclone]
  zhSynonyms: [熱帶氣旋]
  site: [打風]
  definition: An intense tropical cyclone bringing destructive wind, heavy rain and storm surge, mostly between May and November.
  definitionZh: 帶來破壞性強風、暴雨及風暴潮的強烈熱帶氣旋，多在五月至十一月出現。
  related: [tropical-cyclone-warning-signal, typhoon-precautions]
- en: rainstorm warning signal
  zh: 暴雨警告信號
  synonyms: [rainstorm warning]
  mainland: [暴雨预警信号]
  definition: "The three-level warning of widespread heavy rain: Amber, Red and Black."
  definitionZh: 就廣泛地區大雨發出的警告，分黃、紅、黑三級。
  related: [amber-rainstorm-warning, red-rainstorm-warning, black-rainstorm-warning]
- en: Amber Rainstorm Warning
  zh: 黃色暴雨警告
  synonyms: [amber rain, yellow rainstorm]
  zhSynonyms: [黃色暴雨警告信號]
  site: [黃雨]
  definition: The warning that widespread rain above 30 mm an hour has fallen or is expected, and may continue.
  definitionZh: 表示廣泛地區已錄得或預料會有每小時超過30毫米的大雨，且雨勢可能持續。
  related: [rainstorm-warning-signal, red-rainstorm-warning]
- en: Red Rainstorm Warning
  zh: 紅色暴雨警告
  synonyms: [red rain]
  zhSynonyms: [紅色暴雨警告信號]
  site: [紅雨]
  definition: The warning that widespread rain above 50 mm an hour has fallen or is expected, and may continue.
  definitionZh: 表示廣泛地區已錄得或預料會有每小時超過50毫米的大雨，且雨勢可能持續。
  related: [rainstorm-warning-signal, black-rainstorm-warning]
- en: Black Rainstorm Warning
  zh: 黑色暴雨警告
  synonyms: [black rain]
  zhSynonyms: [黑色暴雨警告信號]
  site: [黑雨]
  definition: The highest rain warning, for widespread rain above 70 mm an hour; outdoor workers should stop and take shelter.
  definitionZh: 最高級別的暴雨警告，表示廣泛地區每小時雨量超過70毫米，戶外工人應停工暫避。
  related: [rainstorm-warning-signal, landslip-warning]
- en: thunderstorm warning
  zh: 雷暴警告
  synonyms: [lightning warning]
  mainland: [雷电预警]
  definition: A warning of lightning and squalls, during which work on cranes, scaffolds and open ground should pause.
  definitionZh: 就閃電及狂風發出的警告，期間應暫停在起重機、棚架及空曠地方工作。
  related: [hong-kong-observatory, rainstorm-warning-signal]
- en: Strong Monsoon Signal
  zh: 強烈季候風信號
  site: [黑球]
  definition: The signal that monsoon winds near sea level exceed, or are expected to exceed, 40 km/h.
  definitionZh: 表示接近海平面的季候風風速已經或預料會超過每小時40公里的信號。
  related: [hong-kong-observatory, strong-wind-signal-no-3]
- en: Very Hot Weather Warning
  zh: 酷熱天氣警告
  mainland: [高温预警]
  definition: The Observatory's warning to the public of heat that brings a risk of heat stroke.
  definitionZh: 天文台就可引致中暑的酷熱天氣向公眾發出的警告。
  related: [heat-stress-at-work-warning, heat-stroke]
- en: Cold Weather Warning
  zh: 寒冷天氣警告
  definition: The Observatory's warning of cold weather that brings a risk of low body temperature.
  definitionZh: 天文台就可引致低溫症的寒冷天氣發出的警告。
  related: [hong-kong-observatory, very-hot-weather-warning]
- en: Heat Stress at Work Warning
  zh: 工作暑熱警告
  abbreviations: [HSWW]
  site: [暑熱警告]
  definition: The Labour Department's Amber, Red and Black warning that guides hourly rest breaks for those working in the heat.
  definitionZh: 勞工處發出的黃、紅、黑三級警告，用以指引在炎熱環境工作者每小時的休息安排。
  related: [hong-kong-heat-index, heat-stress]
- en: Hong Kong Heat Index
  zh: 香港暑熱指數
  abbreviations: [HKHI]
  definition: The Observatory's measure of heat stress, combining temperature, humidity, wind and sunshine.
  definitionZh: 天文台綜合氣溫、濕度、風速及日照而得出的熱壓力指標。
  related: [heat-stress-at-work-warning, heat-stress]
- en: extreme conditions
  zh: 極端情況
  definition: A government announcement, after a super typhoon or other disaster, that most employees should stay where they are instead of going to work.
  definitionZh: 政府因超強颱風或其他天災作出的公布，呼籲大部分僱員留在原地而不要上班。
  related: [gale-or-storm-signal-no-8, black-rainstorm-warning]
- en: typhoon precautions
  zh: 防風措施
  synonyms: [typhoon preparation]
  mainland: [防台措施]
  definition: Securing scaffolds, cranes, hoardings and loose materials and clearing drains before a storm arrives.
  definitionZh: 在風暴來臨前繫穩棚架、起重機、圍板及鬆散物料，並清理渠道。
  related: [typhoon, putlog, emergency-plan]
- en: hearing protector
  zh: 聽覺保護器
  synonyms: [ear protector, hearing protection]
  mainland: [护听器]
  definition: An ear plug or ear muff worn to reduce the noise that reaches the ear.
  definitionZh: 用以減低傳入耳內噪音的耳塞或耳罩。
  related: [ear-plug, ear-muff, ear-protection-zone]
- en: light-duty working platform
  zh: 輕便工作台
  definition: A step platform or hop-up platform used instead of a ladder for light work a short way above the floor.
  definitionZh: 進行輕巧離地工作時用以代替梯子的梯台或功夫櫈。
  related: [step-platform, hop-up-platform]
- en: asbestosis
  zh: 石棉沉着病
  zhSynonyms: [石棉沉著病]
  mainland: [石棉肺]
  definition: Scarring of the lungs caused by breathing asbestos fibres over a long period.
  definitionZh: 長期吸入石棉纖維而引致的肺部纖維化。
  related: [pneumoconiosis, mesothelioma]
- en: Form 4
  zh: 表格四
  synonyms: [CSSR Form 4, excavation inspection report]
  zhSynonyms: [表格4]
  definition: The statutory report of a competent person's weekly examination of an excavation, shaft, earthwork or tunnel.
  definitionZh: 合資格的人每周檢驗挖掘處、豎井、泥土工程或隧道後填寫的法定報告。
  related: [competent-person, trench-collapse, form-5]
- en: safety training
  zh: 安全訓練
  zhSynonyms: [安全培訓]
  mainland: [安全教育培训]
  definition: Instruction that teaches workers the hazards of their work and how to control them.
  definitionZh: 教導工人認識工作危害及其控制方法的訓練。
  related: [safety-induction, toolbox-talk, green-card]
- en: safety manager
  zh: 安全經理
  definition: The senior practitioner who leads the safety officers and the safety management of a company or large project.
  definitionZh: 領導安全主任，並主管公司或大型工程安全管理工作的高級人員。
  related: [safety-officer, safety-management-system]
- en: accident report
  zh: 意外報告
  synonyms: [incident report]
  mainland: [事故报告]
  definition: A written account of an accident, its causes and the measures taken to prevent another.
  definitionZh: 記述意外經過、成因及防止重演措施的書面報告。
  related: [accident-investigation, form-2]
- en: anemometer
  zh: 風速計
  synonyms: [wind speed meter]
  zhSynonyms: [風速儀]
  definition: An instrument that measures wind speed, used to decide when lifting or gondola work must stop.
  definitionZh: 量度風速的儀器，用以決定何時須停止吊運或吊船工作。
  related: [tower-crane, lifting-operation]
- en: heat cramp
  zh: 熱痙攣
  definition: Painful muscle spasms from losing salt through heavy sweating.
  definitionZh: 因大量出汗流失鹽分而引起的肌肉抽搐及疼痛。
  related: [heat-exhaustion, heat-stress]
- en: arc eye
  zh: 電光性眼炎
  synonyms: [welder's flash]
  definition: Painful inflammation of the eye's surface some hours after exposure to ultraviolet light from a welding arc.
  definitionZh: 眼睛受電焊弧光的紫外線照射後數小時出現的表面炎症及痛楚。
  related: [welding-shield, hot-work]
- en: safety
  zh: 安全
  definition: Freedom from unacceptable risk of injury, achieved by removing hazards or controlling them.
  definitionZh: 藉消除或控制危害，使人免受不可接受的受傷風險。
  related: [safety-officer, risk-assessment, hazard]
- en: injury
  zh: 受傷
  zhSynonyms: [損傷, 傷害]
  definition: Physical harm to a person, such as a cut, a fracture or a burn.
  definitionZh: 割傷、骨折或燒傷等身體損害。
  related: [industrial-accident, first-aid]
- en: emergency
  zh: 緊急事故
  zhSynonyms: [緊急情況]
  definition: A sudden event, such as a fire or a collapse, that needs immediate action.
  definitionZh: 火警、倒塌等須即時處理的突發事件。
  related: [emergency-generator, emergency-plan, emergency-lighting]
- en: rescue
  zh: 救援
  zhSynonyms: [拯救]
  definition: Bringing a trapped or injured person to safety.
  definitionZh: 把被困或受傷的人帶到安全地方。
  related: [automatic-rescue-device, rescue-tripod, firefighting-and-rescue-stairway]
- en: compressed air
  zh: 壓縮空氣
  chapter: 59M
  definition: Air above atmospheric pressure, used to drive tools or to hold water out of a tunnel face.
  definitionZh: 高於大氣壓力的空氣，用以驅動工具或阻止地下水流入隧道開挖面。
  related: [air-compressor, man-lock]
- en: man-lock
  zh: 員工氣壓調節室
  mainland: [人闸]
  chapter: 59M
  definition: A chamber in which workers are brought up to, or down from, the pressure of a compressed-air working.
  definitionZh: 讓工人進出壓縮空氣工作區時加壓或減壓的艙室。
  related: [compressed-air, medical-lock]
- en: medical lock
  zh: 高壓醫療室
  chapter: 59M
  definition: A pressure chamber kept on site to treat workers with decompression illness.
  definitionZh: 設於地盤、用以治療減壓病工人的加壓艙。
  related: [compressed-air, man-lock]
- en: first action level
  zh: 初級措施聲級
  chapter: 59T
  definition: A daily personal noise exposure of 85 dB(A), at which an employer must assess noise and provide ear protectors on request.
  definitionZh: 達85分貝(A)的每日個人噪音暴露量；達此聲級時，僱主須評估噪音並應要求提供聽覺保護器。
  related: [second-action-level]
- en: second action level
  zh: 二級措施聲級
  chapter: 59T
  definition: A daily personal noise exposure of 90 dB(A), at which ear protection zones and noise reduction become compulsory.
  definitionZh: 達90分貝(A)的每日個人噪音暴露量；達此聲級時，須劃定聽覺保護區並減低噪音。
  related: [first-action-level]
- en: asbestos cement
  zh: 石棉水泥
  chapter: 59AD
  definition: Cement board reinforced with asbestos fibres, once common in corrugated roofs and canopies.
  definitionZh: 以石棉纖維增強的水泥板，昔日常用於波紋屋頂及簷篷。
  related: [asbestos, demolition]
- en: certificate of competency
  zh: 合資格證明書
  chapter: 59R
  definition: A certificate that its holder is trained or qualified for specified work, such as using a cartridge-operated fixing tool.
  definitionZh: 證明持有人已受訓或合資格從事指明工作（例如使用槍彈推動打釘工具）的文件。
  related: [training, competent-person]
- en: fume
  zh: 煙氣
  synonyms: [fumes]
  zhSynonyms: [煙霧]
  mainland: [烟尘]
  definition: Fine particles or vapour given off by welding, engines or solvents, harmful when breathed in.
  definitionZh: 焊接、引擎或溶劑所產生的微粒或蒸氣，吸入後有害健康。
  related: [welding, respirator, ventilation]
