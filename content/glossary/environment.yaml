- en: Environmental Protection Department
  zh: 環境保護署
  abbreviations: [EPD]
  zhSynonyms: [環保署]
  definition: The government department that enforces pollution laws, runs waste facilities and administers environmental impact assessment.
  definitionZh: 負責執行污染管制法例、管理廢物設施及環境影響評估程序的政府部門。
  related: [environmental-permit, construction-noise-permit]
- en: environmental impact assessment
  zh: 環境影響評估
  abbreviations: [EIA]
  zhSynonyms: [環評]
  mainland: [环境影响评价]
  definition: A study that predicts a project's effects on the environment and proposes how to avoid or reduce them.
  definitionZh: 預測工程項目對環境的影響並建議如何避免或減少影響的研究。
  related: [designated-project, environmental-permit, study-brief]
- en: Environmental Impact Assessment Ordinance
  zh: 環境影響評估條例
  abbreviations: [EIAO]
  zhSynonyms: [環評條例]
  definition: Chapter 499, which requires designated projects to be assessed and, for those in its Schedule 2, to hold an environmental permit.
  definitionZh: 香港法例第499章，規定指定工程項目須經評估，屬附表2者並須領有環境許可證。
  related: [environmental-impact-assessment, designated-project]
- en: environmental permit
  zh: 環境許可證
  abbreviations: [EP]
  chapter: "499"
  definition: The permit, with binding conditions, needed to build, operate or decommission a designated project.
  definitionZh: 建造、營辦指定工程項目或解除其運作所需的許可證，附有具約束力的條件。
  related: [designated-project, further-environmental-permit]
- en: further environmental permit
  zh: 新的環境許可證
  abbreviations: [FEP]
  definition: A permit obtained by a party, typically a contractor, that takes over responsibility for all or part of a permitted project.
  definitionZh: 接手負責已獲許可項目全部或部分的一方（通常為承建商）所領取的許可證。
  related: [environmental-permit, variation-of-environmental-permit]
- en: variation of environmental permit
  zh: 更改環境許可證
  abbreviations: [VEP]
  definition: An application to change a permit's conditions when the design or construction method changes.
  definitionZh: 因設計或施工方法改變而要求更改許可證條件的申請。
  related: [environmental-permit, further-environmental-permit]
- en: designated project
  zh: 指定工程項目
  abbreviations: [DP]
  chapter: "499"
  definition: A project of a type listed in the Environmental Impact Assessment Ordinance as likely to affect the environment.
  definitionZh: 屬《環境影響評估條例》所列、可能影響環境的類別的工程項目。
  related: [environmental-permit, project-profile]
- en: project profile
  zh: 工程項目簡介
  abbreviations: [PP]
  chapter: "499"
  definition: A description of a project and its likely impacts, submitted to obtain a study brief or leave to apply directly for a permit.
  definitionZh: 說明項目及其潛在影響的文件，用以申請研究概要或申請准許直接申請許可證。
  related: [study-brief, designated-project]
- en: study brief
  zh: 環境影響評估研究概要
  synonyms: [environmental impact assessment study brief, EIA study brief]
  zhSynonyms: [研究概要, 環評研究概要]
  chapter: "499"
  definition: The document in which the Director of Environmental Protection sets the scope of an assessment.
  definitionZh: 環境保護署署長訂明評估範圍的文件。
  related: [project-profile, environmental-impact-assessment]
- en: technical memorandum
  zh: 技術備忘錄
  abbreviations: [TM, EIAO-TM]
  chapter: "499"
  definition: A document issued under an environmental ordinance that sets assessment methods and criteria.
  definitionZh: 根據環保條例發出、訂明評估方法及準則的文件。
  related: [environmental-impact-assessment, acceptable-noise-level]
- en: Advisory Council on the Environment
  zh: 環境諮詢委員會
  abbreviations: [ACE]
  zhSynonyms: [環諮會]
  definition: The government's main advisory body on pollution and conservation, which comments on assessment reports.
  definitionZh: 政府在污染管制及保育方面的主要諮詢組織，並就環評報告提供意見。
  related: [environmental-impact-assessment, environmental-protection-department]
- en: environmental monitoring and audit
  zh: 環境監察及審核
  abbreviations: [EM&A]
  zhSynonyms: [環境監察與審核]
  definition: A programme of measurements and inspections that checks a project's actual impacts and mitigation.
  definitionZh: 以量度及巡查核實項目實際影響和緩解措施的計劃。
  related: [environmental-team, independent-environmental-checker]
- en: environmental team
  zh: 環境小組
  abbreviations: [ET]
  definition: The specialists who carry out and report a project's environmental monitoring and site audits.
  definitionZh: 負責項目環境監察及工地審核並提交報告的專業小組。
  related: [environmental-monitoring-and-audit, independent-environmental-checker]
- en: independent environmental checker
  zh: 獨立環境查核人
  abbreviations: [IEC]
  definition: An independent specialist who verifies the environmental team's work and submissions under the permit.
  definitionZh: 核實環境小組的工作及按許可證提交的文件的獨立專家。
  related: [environmental-team, environmental-permit]
- en: environmental officer
  zh: 環保主任
  abbreviations: [EO]
  zhSynonyms: [環境主任]
  definition: The contractor's staff member in charge of environmental compliance on site.
  definitionZh: 承建商負責地盤環保合規事宜的人員。
  related: [environmental-management-plan, waste-management-plan]
- en: environmental management plan
  zh: 環境管理計劃
  abbreviations: [EMP]
  definition: A contractor's plan of responsibilities and measures for controlling noise, dust, wastewater and waste.
  definitionZh: 承建商就控制噪音、塵埃、污水及廢物訂明責任和措施的計劃。
  related: [environmental-officer, waste-management-plan]
- en: environmental management system
  zh: 環境管理體系
  abbreviations: [EMS]
  synonyms: [ISO 14001]
  zhSynonyms: [環境管理系統]
  definition: An organisation's procedures for managing and improving its environmental performance, often certified to ISO 14001.
  definitionZh: 機構管理及改善環保表現的程序，常按ISO 14001認證。
  related: [environmental-management-plan, carbon-audit]
- en: baseline monitoring
  zh: 基線監測
  zhSynonyms: [基線監察]
  mainland: [本底监测]
  definition: Measuring environmental conditions before works start, for later comparison.
  definitionZh: 在動工前量度環境狀況，以供日後比較。
  related: [impact-monitoring, action-and-limit-levels]
- en: impact monitoring
  zh: 影響監測
  zhSynonyms: [影響監察]
  mainland: [施工期监测]
  definition: Regular measurement of noise, air or water quality while works are in progress.
  definitionZh: 在施工期間定期量度噪音、空氣質素或水質。
  related: [baseline-monitoring, exceedance]
- en: action and limit levels
  zh: 行動及極限水平
  synonyms: [action level, limit level]
  zhSynonyms: [行動水平, 極限水平]
  definition: Two monitoring thresholds, the first warning of deterioration and the second marking an unacceptable impact.
  definitionZh: 兩級監測界限，前者警示環境轉差，後者表示影響不可接受。
  related: [event-and-action-plan, exceedance]
- en: event and action plan
  zh: 事件及行動計劃
  abbreviations: [EAP]
  definition: A table of what each party must do when a monitoring threshold is exceeded.
  definitionZh: 列明監測結果超標時各方須採取的行動的表格。
  related: [action-and-limit-levels, environmental-team]
- en: exceedance
  zh: 超標
  definition: A monitoring result that breaches a set standard or threshold.
  definitionZh: 超出既定標準或界限的監測結果。
  related: [action-and-limit-levels, impact-monitoring]
- en: mitigation measure
  zh: 緩解措施
  zhSynonyms: [紓減措施]
  mainland: [减缓措施]
  definition: A step that avoids, reduces or compensates for an adverse impact.
  definitionZh: 避免、減少或補償不良影響的措施。
  related: [environmental-impact-assessment, noise-barrier]
- en: sensitive receiver
  zh: 敏感受體
  abbreviations: [ASR, WSR]
  synonyms: [sensitive receptor, air sensitive receiver, water sensitive receiver]
  zhSynonyms: [易受影響的地方]
  mainland: [环境敏感目标]
  definition: A place or use, such as a home, school or beach, that pollution could readily harm.
  definitionZh: 容易受污染影響的地方或用途，例如住宅、學校或泳灘。
  related: [noise-sensitive-receiver, impact-monitoring]
- en: cumulative impact
  zh: 累積影響
  zhSynonyms: [累計影響]
  definition: The combined effect of a project and other existing or planned projects.
  definitionZh: 某項目與其他現有或已規劃項目的綜合影響。
  related: [environmental-impact-assessment, sensitive-receiver]
- en: landscape and visual impact assessment
  zh: 景觀及視覺影響評估
  abbreviations: [LVIA]
  definition: A study of how a project changes landscape resources and people's views.
  definitionZh: 評估項目對景觀資源及公眾視野所造成改變的研究。
  related: [environmental-impact-assessment, tree-survey]
- en: construction noise
  zh: 建築噪音
  zhSynonyms: [建造噪音, 地盤噪音]
  mainland: [施工噪声]
  definition: Noise from construction plant, piling and other site work.
  definitionZh: 建築機械、打樁及其他地盤工作產生的噪音。
  related: [construction-noise-permit, restricted-hours]
- en: construction noise permit
  zh: 建築噪音許可證
  abbreviations: [CNP]
  site: [噪音紙, 夜紙]
  mainland: [夜间施工许可证]
  chapter: "400"
  definition: A permit needed for percussive piling, and for using powered equipment or doing prescribed work in restricted hours.
  definitionZh: 進行撞擊式打樁，或在限制時間內使用機動設備或進行訂明工程所需的許可證。
  related: [restricted-hours, powered-mechanical-equipment]
- en: Noise Control Ordinance
  zh: 噪音管制條例
  abbreviations: [NCO]
  definition: Chapter 400, which controls construction, industrial and neighbourhood noise and noisy products.
  definitionZh: 香港法例第400章，管制建築、工商業及鄰里噪音和高噪音產品。
  related: [construction-noise-permit, noise-abatement-notice]
- en: restricted hours
  zh: 限制時間
  zhSynonyms: [受限制時段, 管制時間]
  definition: From 7 pm to 7 am, and all day on general holidays including Sundays, when noisy construction needs a permit.
  definitionZh: 晚上七時至翌日早上七時及公眾假日（包括星期日）全日，其間進行高噪音建築工程須領許可證。
  related: [construction-noise-permit, prescribed-construction-work]
- en: powered mechanical equipment
  zh: 機動設備
  abbreviations: [PME]
  chapter: "400"
  definition: Power-driven plant or tools, whose use on site in restricted hours needs a noise permit.
  definitionZh: 以動力驅動的機械或工具；在限制時間內於地盤使用須領噪音許可證。
  related: [specified-powered-mechanical-equipment, quality-powered-mechanical-equipment]
- en: specified powered mechanical equipment
  zh: 指定機動設備
  abbreviations: [SPME]
  definition: Particularly noisy plant, such as hand-held breakers and dump trucks, under tighter control in designated areas.
  definitionZh: 手提破碎機及卸土車等特別嘈吵的設備，在指定範圍內受較嚴格管制。
  related: [designated-area, powered-mechanical-equipment]
- en: quality powered mechanical equipment
  zh: 優質機動設備
  abbreviations: [QPME]
  definition: Plant labelled by the Environmental Protection Department as notably quieter and more environmentally friendly.
  definitionZh: 獲環境保護署發出標籤、確認較寧靜及環保的設備。
  related: [powered-mechanical-equipment, sound-power-level]
- en: prescribed construction work
  zh: 訂明建築工程
  abbreviations: [PCW]
  definition: Noisy manual work, such as hammering or erecting formwork, that needs a permit in designated areas in restricted hours.
  definitionZh: 敲擊或搭建模板等嘈吵的人手工序，於限制時間內在指定範圍進行須領許可證。
  related: [designated-area, restricted-hours]
- en: designated area
  zh: 指定範圍
  abbreviations: [DA]
  chapter: "400"
  definition: A built-up area in which stricter construction noise controls apply.
  definitionZh: 實施較嚴格建築噪音管制的已建設地區。
  related: [prescribed-construction-work, specified-powered-mechanical-equipment]
- en: noise emission label
  zh: 噪音標籤
  abbreviations: [NEL]
  chapter: 400C
  definition: A label that an air compressor or hand-held percussive breaker must bear to show that it meets the noise standard.
  definitionZh: 空氣壓縮機或手提撞擊式破碎機須貼上、以示符合噪音標準的標籤。
  related: [sound-power-level, noise-control-ordinance]
- en: noise abatement notice
  zh: 消減噪音通知書
  abbreviations: [NAN]
  definition: A notice that requires an owner or occupier to reduce noise from premises by a set date.
  definitionZh: 要求擁有人或佔用人在限期前減低處所噪音的通知書。
  related: [noise-control-ordinance, acceptable-noise-level]
- en: noise sensitive receiver
  zh: 噪音感應強的地方
  abbreviations: [NSR]
  zhSynonyms: [噪音敏感受體, 對噪音敏感的地方]
  mainland: [噪声敏感建筑物]
  definition: Premises such as homes, schools and hospitals at which noise is assessed.
  definitionZh: 住宅、學校及醫院等須評估所受噪音的處所。
  related: [area-sensitivity-rating, acceptable-noise-level]
- en: acceptable noise level
  zh: 可接受的噪音聲級
  abbreviations: [ANL]
  mainland: [噪声限值]
  definition: The criterion against which noise at a sensitive receiver is judged under a technical memorandum.
  definitionZh: 按技術備忘錄評定噪音感應強的地方所受噪音的準則。
  related: [area-sensitivity-rating, technical-memorandum]
- en: area sensitivity rating
  zh: 地區對噪音感應程度的級別
  abbreviations: [ASR]
  mainland: [声环境功能区类别]
  definition: A grade of A, B or C, based on the type of area and nearby noise sources, that sets the noise criterion.
  definitionZh: 按地區類別及附近噪音源定出的A、B或C級，用以釐定噪音準則。
  related: [acceptable-noise-level, noise-sensitive-receiver]
- en: decibel
  zh: 分貝
  abbreviations: [dB, dB(A)]
  synonyms: [A-weighted decibel]
  definition: The logarithmic unit of sound level. In dB(A) it is weighted to match human hearing.
  definitionZh: 聲級的對數單位；dB(A)表示已按人耳聽覺加權。
  related: [sound-level-meter, equivalent-continuous-sound-level]
- en: equivalent continuous sound level
  zh: 等效連續聲級
  abbreviations: [Leq, LAeq]
  definition: The steady level that has the same energy as a fluctuating noise over a stated period.
  definitionZh: 在指定時段內與起伏噪音能量相同的穩定聲級。
  related: [decibel, background-noise]
- en: sound power level
  zh: 聲功率級
  abbreviations: [SWL]
  definition: A measure in decibels of the total sound energy that a source emits per second, independent of distance.
  definitionZh: 以分貝表示聲源每秒發出的總聲能，與距離無關。
  related: [decibel, quality-powered-mechanical-equipment]
- en: sound level meter
  zh: 聲級計
  abbreviations: [SLM]
  synonyms: [noise meter]
  zhSynonyms: [噪音計, 分貝計]
  definition: A calibrated instrument that measures sound pressure level.
  definitionZh: 量度聲壓級的經校準儀器。
  related: [decibel, impact-monitoring]
- en: background noise
  zh: 背景噪音
  synonyms: [ambient noise]
  mainland: [背景噪声]
  definition: The noise present at a place without the source under study.
  definitionZh: 撇除所研究聲源後某地點存在的噪音。
  related: [baseline-monitoring, equivalent-continuous-sound-level]
- en: noise barrier
  zh: 隔音屏障
  synonyms: [acoustic barrier, noise screen]
  zhSynonyms: [隔音屏, 隔聲屏障]
  mainland: [声屏障]
  definition: A fixed or movable screen that blocks the direct path of sound from a road or plant.
  definitionZh: 阻擋道路或機械噪音直接傳播的固定或活動屏障。
  related: [noise-enclosure, acoustic-mat]
- en: noise enclosure
  zh: 隔音罩
  synonyms: [acoustic enclosure]
  zhSynonyms: [隔音密封罩]
  mainland: [隔声罩]
  definition: A structure that covers a machine, shaft or road to contain its noise.
  definitionZh: 罩住機器、豎井或道路以阻隔噪音的構築物。
  related: [noise-barrier, acoustic-mat]
- en: acoustic mat
  zh: 隔音墊
  synonyms: [noise insulating fabric, acoustic blanket]
  zhSynonyms: [隔音布, 隔音帆布]
  mainland: [隔声毡]
  definition: A heavy flexible sheet hung around noisy work or wrapped on a breaker.
  definitionZh: 掛在嘈吵工序周圍或包裹破碎機的厚重軟墊。
  related: [noise-barrier, construction-noise]
- en: noise impact assessment
  zh: 噪音影響評估
  abbreviations: [NIA]
  mainland: [噪声影响评价]
  definition: A prediction of noise at sensitive receivers, with the measures needed to meet the criteria.
  definitionZh: 預測噪音感應強的地方所受噪音，並建議達標措施的研究。
  related: [noise-sensitive-receiver, acoustic-window]
- en: acoustic window
  zh: 減音窗
  mainland: [通风隔声窗]
  definition: A window with two offset layers that reduces traffic noise while allowing natural ventilation.
  definitionZh: 以兩層開口錯開的窗減低交通噪音，同時容許自然通風。
  related: [noise-impact-assessment, noise-barrier]
- en: ground-borne noise
  zh: 經地層傳導的噪音
  zhSynonyms: [地傳噪音]
  mainland: [二次结构噪声]
  definition: Rumbling indoors caused by vibration travelling through the ground from trains or tunnelling.
  definitionZh: 列車或隧道工程的震動經地層傳至室內而產生的低沉聲音。
  related: [vibration-monitoring, slab-track]
- en: construction dust
  zh: 建造工程塵埃
  synonyms: [fugitive dust, dust]
  zhSynonyms: [建築塵埃, 塵埃]
  site: [沙塵]
  mainland: [施工扬尘]
  definition: Airborne particles raised by demolition, earthworks, stockpiles and site traffic.
  definitionZh: 拆卸、土方工程、物料堆及地盤車輛揚起的微粒。
  related: [dust-suppression, total-suspended-particulates]
- en: dust suppression
  zh: 抑塵
  synonyms: [dust control, water spraying]
  zhSynonyms: [塵埃控制, 灑水抑塵]
  site: [灑水]
  mainland: [降尘]
  definition: Keeping dust down by wetting, covering or enclosing its sources.
  definitionZh: 以灑水、覆蓋或圍封塵源的方法減少揚塵。
  related: [mist-cannon, wheel-washing-facility]
- en: wheel washing facility
  zh: 車輪清洗設施
  synonyms: [wheel wash, wheel washing bay]
  zhSynonyms: [洗車池]
  site: [洗轆池, 洗轆機]
  mainland: [洗车槽, 车辆冲洗台]
  definition: A bay or machine at a site exit that washes mud off vehicles.
  definitionZh: 設於地盤出口、清洗車輛泥污的水池或機器。
  related: [dust-suppression, site-runoff]
- en: mist cannon
  zh: 霧炮機
  synonyms: [fog cannon]
  zhSynonyms: [噴霧炮]
  definition: A fan that blows fine water droplets to settle airborne dust.
  definitionZh: 吹出細小水霧使空中塵埃沉降的風機。
  related: [dust-suppression, construction-dust]
- en: total suspended particulates
  zh: 總懸浮粒子
  abbreviations: [TSP]
  mainland: [总悬浮颗粒物]
  definition: The mass of all airborne dust in a volume of air, a traditional measure of construction dust.
  definitionZh: 單位體積空氣中所有懸浮塵埃的質量，是建築塵埃的傳統指標。
  related: [high-volume-sampler, respirable-suspended-particulates]
- en: respirable suspended particulates
  zh: 可吸入懸浮粒子
  abbreviations: [RSP, PM10]
  mainland: [可吸入颗粒物]
  definition: Airborne particles of 10 micrometres or less in aerodynamic diameter.
  definitionZh: 氣動直徑為10微米或以下的空氣懸浮粒子。
  related: [fine-suspended-particulates, air-quality-objectives]
- en: fine suspended particulates
  zh: 微細懸浮粒子
  abbreviations: [FSP, PM2.5]
  mainland: [细颗粒物]
  definition: Airborne particles of 2.5 micrometres or less in aerodynamic diameter.
  definitionZh: 氣動直徑為2.5微米或以下的空氣懸浮粒子。
  related: [respirable-suspended-particulates, air-quality-objectives]
- en: Air Quality Objectives
  zh: 空氣質素指標
  abbreviations: [AQO, AQOs]
  synonyms: [air quality objective]
  mainland: [环境空气质量标准]
  chapter: "499"
  definition: Hong Kong's statutory concentration targets for the main outdoor air pollutants.
  definitionZh: 香港就主要室外空氣污染物訂定的法定濃度指標。
  related: [respirable-suspended-particulates, sensitive-receiver]
- en: high volume sampler
  zh: 高流量採樣器
  abbreviations: [HVS]
  mainland: [大流量采样器]
  definition: A device that draws a known volume of air through a filter so that the dust can be weighed.
  definitionZh: 抽取已知體積的空氣通過濾紙，以秤量塵埃的儀器。
  related: [total-suspended-particulates, impact-monitoring]
- en: non-road mobile machinery
  zh: 非道路移動機械
  abbreviations: [NRMM]
  synonyms: [NRMM label]
  chapter: 311Z
  definition: Mobile or transportable engine-driven plant. Regulated machines need an approval or exemption label for use on site.
  definitionZh: 以引擎驅動的流動或可運送機械；受規管機械須貼有核准或豁免標籤方可在工地使用。
  related: [dark-smoke, ultra-low-sulphur-diesel]
- en: dark smoke
  zh: 黑煙
  synonyms: [black smoke]
  definition: Dense exhaust from poor combustion, judged against the Ringelmann chart.
  definitionZh: 燃燒不完全產生的濃煙，以力高文圖表評定。
  related: [non-road-mobile-machinery, open-burning]
- en: ultra-low sulphur diesel
  zh: 超低硫柴油
  abbreviations: [ULSD]
  definition: Diesel with very little sulphur, used in site plant to cut emissions.
  definitionZh: 含硫量極低的柴油，用於地盤機械以減少排放。
  related: [non-road-mobile-machinery, dark-smoke]
- en: volatile organic compound
  zh: 揮發性有機化合物
  abbreviations: [VOC]
  mainland: [挥发性有机物]
  definition: A chemical that evaporates readily from paints, adhesives or solvents and contributes to smog.
  definitionZh: 容易從油漆、黏合劑或溶劑揮發並促成煙霞的化學物。
  related: [indoor-air-quality, odour]
- en: specified process
  zh: 指明工序
  abbreviations: [SP]
  definition: A polluting industrial process, such as concrete batching or asphalt production above a set scale, that needs an air pollution licence.
  definitionZh: 須領空氣污染管制牌照的工序，例如達一定規模的混凝土配料或瀝青生產。
  related: [construction-dust, environmental-protection-department]
- en: open burning
  zh: 露天焚燒
  definition: Burning material outdoors without a chimney, prohibited for construction waste and site clearance.
  definitionZh: 在戶外不經煙囪焚燒物料；禁止用以處理建築廢物或清理地盤。
  related: [dark-smoke, construction-waste]
- en: odour
  zh: 氣味
  synonyms: [odor, odour nuisance]
  zhSynonyms: [臭味]
  mainland: [恶臭]
  definition: A smell from sewage, mud or chemicals that may cause a nuisance.
  definitionZh: 污水、淤泥或化學品發出並可能造成滋擾的氣味。
  related: [sensitive-receiver, sewage-treatment-works]
- en: indoor air quality
  zh: 室內空氣質素
  abbreviations: [IAQ]
  mainland: [室内空气质量]
  definition: The cleanliness and comfort of the air in a building, certified in Hong Kong as Excellent or Good Class.
  definitionZh: 建築物內空氣的清潔及舒適程度，在香港可獲檢定為卓越級或良好級。
  related: [volatile-organic-compound, beam-plus]
- en: asbestos-containing material
  zh: 含石棉物料
  abbreviations: [ACM]
  mainland: [含石棉材料]
  definition: A product made with asbestos fibres, such as old corrugated sheeting or pipe lagging.
  definitionZh: 以石棉纖維製成的產品，例如舊式波紋瓦片或喉管隔熱層。
  related: [asbestos-abatement, registered-asbestos-consultant]
- en: asbestos abatement
  zh: 石棉消減工程
  synonyms: [asbestos removal]
  zhSynonyms: [清拆石棉]
  site: [拆石棉]
  definition: The controlled removal or sealing of asbestos, generally by a registered asbestos contractor.
  definitionZh: 在受控情況下清除或封固石棉，一般須由註冊石棉承辦商進行。
  related: [asbestos-containing-material, chemical-waste]
- en: registered asbestos consultant
  zh: 註冊石棉顧問
  abbreviations: [RAC]
  definition: A registered specialist who prepares asbestos investigation reports and abatement plans and oversees the work.
  definitionZh: 擬備石棉調查報告及消減計劃並監督有關工程的註冊專家。
  related: [asbestos-abatement, asbestos-containing-material]
- en: discharge licence
  zh: 排污牌照
  synonyms: [effluent discharge licence, WPCO licence, wastewater discharge licence]
  zhSynonyms: [污水排放牌照, 水污染管制牌照]
  mainland: [排污许可证]
  definition: A licence under the Water Pollution Control Ordinance that sets where and at what quality a site may discharge wastewater.
  definitionZh: 根據《水污染管制條例》發出的牌照，訂明地盤排放污水的地點及水質。
  related: [water-control-zone, wastewater-treatment-facility]
- en: site runoff
  zh: 工地徑流
  synonyms: [construction site runoff, muddy water]
  zhSynonyms: [地盤徑流]
  site: [泥水, 黃泥水]
  definition: Rain and wash water that picks up silt on a site and must be treated before discharge.
  definitionZh: 在地盤沾上泥沙、須經處理才可排放的雨水及清洗用水。
  related: [sand-trap, discharge-licence]
- en: wastewater treatment facility
  zh: 污水處理設施
  synonyms: [WetSep, site wastewater treatment plant]
  site: [污水缸]
  definition: A packaged unit that doses and settles site wastewater and corrects its pH.
  definitionZh: 為地盤污水加藥、沉澱及調節酸鹼值的組合式設備。
  related: [sedimentation-tank, site-runoff]
- en: suspended solids
  zh: 懸浮固體
  abbreviations: [SS, TSS]
  mainland: [悬浮物]
  definition: Particles carried in water, measured by filtering and weighing.
  definitionZh: 水中懸浮的微粒，以過濾及秤重量度。
  related: [turbidity, discharge-licence]
- en: turbidity
  zh: 混濁度
  zhSynonyms: [濁度]
  definition: The cloudiness of water, measured by the light that it scatters.
  definitionZh: 水的混濁程度，以其散射的光量度。
  related: [suspended-solids, silt-curtain]
- en: dissolved oxygen
  zh: 溶解氧
  abbreviations: [DO]
  zhSynonyms: [溶氧量]
  definition: The oxygen in water available to aquatic life, monitored during marine works.
  definitionZh: 水中可供水生生物使用的氧，是海事工程的監測項目。
  related: [biochemical-oxygen-demand, turbidity]
- en: biochemical oxygen demand
  zh: 生化需氧量
  abbreviations: [BOD, BOD5]
  definition: The oxygen that micro-organisms use to break down organic matter in a water sample.
  definitionZh: 微生物分解水樣本中有機物所消耗的氧量。
  related: [dissolved-oxygen, effluent]
- en: silt curtain
  zh: 隔泥幕
  synonyms: [turbidity curtain]
  zhSynonyms: [淤泥屏障, 隔泥網]
  mainland: [防污帘]
  definition: A fabric screen hung from floats to confine sediment stirred up by marine works.
  definitionZh: 懸於浮體下的布幕，用以阻止海事工程揚起的沉積物擴散。
  related: [dredging, turbidity]
- en: water control zone
  zh: 水質管制區
  abbreviations: [WCZ]
  definition: One of the areas into which Hong Kong waters are divided, each with its own water quality objectives.
  definitionZh: 香港水域劃分而成的區域，各有其水質指標。
  related: [discharge-licence, effluent]
- en: drip tray
  zh: 滴漏盤
  synonyms: [drip pan]
  zhSynonyms: [盛漏盤]
  site: [油盤]
  mainland: [接油盘]
  definition: A tray under plant or drums that catches leaking oil or chemicals.
  definitionZh: 放在機械或容器下承接漏出油類或化學品的盤。
  related: [spill-kit, chemical-waste]
- en: spill kit
  zh: 洩漏處理套件
  zhSynonyms: [化學品洩漏處理工具]
  mainland: [泄漏应急包]
  definition: Absorbents and tools kept ready to contain and clean up a spill.
  definitionZh: 備用以圍堵及清理洩漏物的吸收物料和工具。
  related: [drip-tray, chemical-waste]
- en: contaminated land
  zh: 受污染土地
  synonyms: [land contamination, contaminated soil]
  zhSynonyms: [土地污染]
  mainland: [污染地块]
  definition: Ground that holds harmful substances from past uses such as shipyards or fuel depots.
  definitionZh: 因曾作船廠或油庫等用途而含有害物質的土地。
  related: [soil-remediation, leachate]
- en: soil remediation
  zh: 土壤整治
  synonyms: [decontamination, land remediation]
  zhSynonyms: [除污工程]
  mainland: [土壤修复]
  definition: Treating or removing polluted soil until it meets the goals for the intended land use.
  definitionZh: 處理或移走受污染泥土，使其符合擬議土地用途的標準。
  related: [contaminated-land, chemical-waste]
- en: contaminated sediment
  zh: 受污染沉積物
  synonyms: [contaminated mud]
  zhSynonyms: [污染泥料]
  mainland: [污染底泥]
  definition: Seabed mud holding metals or organic pollutants, which needs confined disposal or treatment.
  definitionZh: 含金屬或有機污染物、須密封卸置或處理的海床淤泥。
  related: [marine-dumping-permit, dredging]
- en: marine dumping permit
  zh: 海上傾倒物料許可證
  synonyms: [dumping permit, DASO permit]
  zhSynonyms: [海上傾物許可證]
  mainland: [海洋倾倒许可证]
  definition: A permit under the Dumping at Sea Ordinance to load and dispose of dredged material at sea.
  definitionZh: 根據《海上傾倒物料條例》發出、准許裝載及在海上卸置疏浚物料的許可證。
  related: [contaminated-sediment, hopper-barge]
- en: landfill gas
  zh: 堆填區沼氣
  abbreviations: [LFG]
  zhSynonyms: [堆填氣體]
  mainland: [填埋气]
  definition: The methane and carbon dioxide from decaying buried waste, a hazard to nearby excavations.
  definitionZh: 堆填廢物分解產生的甲烷及二氧化碳，可危及附近的挖掘工程。
  related: [landfill, leachate]
- en: leachate
  zh: 滲濾污水
  zhSynonyms: [滲濾液]
  mainland: [渗滤液]
  definition: Polluted liquid that drains from waste.
  definitionZh: 從廢物滲出的受污染液體。
  related: [landfill, landfill-gas]
- en: construction waste
  zh: 建築廢物
  synonyms: [construction and demolition waste, C&D waste, C&D material, construction debris]
  zhSynonyms: [拆建物料, 拆建廢料, 建築廢料, 建築垃圾]
  site: [泥頭]
  mainland: [建筑垃圾]
  chapter: 354N
  definition: Material discarded from construction, renovation or demolition work.
  definitionZh: 建造、裝修或拆卸工程所棄置的物料。
  related: [inert-construction-waste, non-inert-construction-waste, chit]
- en: inert construction waste
  zh: 惰性建築廢物
  synonyms: [inert C&D material, inert waste]
  zhSynonyms: [惰性拆建物料]
  chapter: 354N
  definition: Rock, soil, concrete and similar waste that does not decompose and can be reused as fill.
  definitionZh: 石塊、泥土及混凝土等不會分解、可再用作填料的廢物。
  related: [public-fill, on-site-sorting]
- en: non-inert construction waste
  zh: 非惰性建築廢物
  synonyms: [non-inert C&D material, non-inert waste]
  zhSynonyms: [非惰性拆建物料]
  definition: Timber, bamboo, packaging and other site waste unsuitable for fill, which is recycled or landfilled.
  definitionZh: 木材、竹枝及包裝物等不宜作填料、須回收或堆填的地盤廢物。
  related: [landfill, on-site-sorting]
- en: public fill
  zh: 公眾填料
  definition: Inert construction material collected for reuse in reclamation and site formation.
  definitionZh: 收集以供填海及地盤平整再用的惰性拆建物料。
  related: [public-fill-reception-facility, reclamation]
- en: public fill reception facility
  zh: 公眾填料接收設施
  abbreviations: [PFRF]
  synonyms: [fill bank, public filling area]
  zhSynonyms: [填料庫, 公眾填土區]
  mainland: [渣土消纳场]
  chapter: 354N
  definition: A government facility that accepts wholly inert construction waste, such as the fill banks at Tseung Kwan O and Tuen Mun.
  definitionZh: 接收全屬惰性的建築廢物的政府設施，例如將軍澳及屯門的填料庫。
  related: [public-fill, barging-point]
- en: landfill
  zh: 堆填區
  zhSynonyms: [垃圾堆填區]
  mainland: [垃圾填埋场]
  chapter: 354N
  definition: An engineered site where waste is buried, with control of leachate and gas.
  definitionZh: 掩埋廢物並控制滲濾污水及沼氣的工程設施。
  related: [non-inert-construction-waste, landfill-gas]
- en: sorting facility
  zh: 篩選分類設施
  zhSynonyms: [建築廢物篩選分類設施]
  mainland: [分拣设施]
  chapter: 354N
  definition: A government facility that separates mixed construction waste into fill and material for landfill.
  definitionZh: 把混合建築廢物分為填料及須堆填物料的政府設施。
  related: [landfill, public-fill-reception-facility]
- en: trip ticket system
  zh: 運載記錄制度
  abbreviations: [TTS]
  synonyms: [trip ticket]
  zhSynonyms: [運載記錄票]
  mainland: [转移联单制度]
  definition: A public works procedure that tracks each lorry load of waste to its designated disposal ground.
  definitionZh: 追蹤每車廢物運往指定卸置地點的工務工程程序。
  related: [chit, fly-tipping]
- en: chit
  zh: 載運入帳票
  synonyms: [disposal chit]
  zhSynonyms: [入帳票]
  site: [泥頭飛]
  definition: A ticket that a driver presents at a disposal facility so that the load is charged to a billing account.
  definitionZh: 司機在處置設施出示的票據，以便把該車廢物的費用記入繳費帳戶。
  related: [billing-account, trip-ticket-system]
- en: billing account
  zh: 繳費帳戶
  chapter: 354N
  definition: An account opened with the Environmental Protection Department to pay construction waste disposal charges.
  definitionZh: 向環境保護署開立、用以繳付建築廢物處置費的帳戶。
  related: [chit, construction-waste-disposal-charging-scheme]
- en: Construction Waste Disposal Charging Scheme
  zh: 建築廢物處置收費計劃
  abbreviations: [CWDCS]
  definition: The scheme that charges by weight for construction waste taken to government fill, sorting and landfill facilities.
  definitionZh: 就運往政府填料、篩選分類及堆填設施的建築廢物按重量收費的計劃。
  related: [billing-account, construction-waste]
- en: waste management plan
  zh: 廢物管理計劃
  abbreviations: [WMP]
  definition: A contractor's plan for reducing, sorting, reusing and disposing of site waste.
  definitionZh: 承建商就減少、分類、再用及處置地盤廢物訂定的計劃。
  related: [waste-flow-table, on-site-sorting]
- en: waste flow table
  zh: 廢物流量表
  abbreviations: [WFT]
  definition: A monthly record of the quantities of waste generated, reused, recycled and disposed of.
  definitionZh: 每月記錄廢物產生、再用、回收及處置數量的表格。
  related: [waste-management-plan, trip-ticket-system]
- en: on-site sorting
  zh: 工地分類
  synonyms: [waste sorting, waste segregation]
  zhSynonyms: [現場分類, 廢物分類]
  definition: Separating inert, recyclable and other waste before it leaves the site.
  definitionZh: 在廢物運離地盤前分開惰性、可回收及其他廢物。
  related: [recycling, inert-construction-waste]
- en: chemical waste
  zh: 化學廢物
  mainland: [危险废物]
  chapter: "499"
  definition: Regulated harmful waste such as spent oil, solvent and asbestos, whose producers must register and use licensed collectors.
  definitionZh: 廢油、溶劑及石棉等受管制的有害廢物，產生者須登記並交由持牌收集商處理。
  related: [drip-tray, asbestos-abatement]
- en: general refuse
  zh: 一般垃圾
  synonyms: [general waste]
  zhSynonyms: [一般廢物]
  mainland: [生活垃圾]
  definition: Everyday rubbish such as food and paper from site offices and workers.
  definitionZh: 地盤辦公室及工人產生的食物殘渣和紙張等日常垃圾。
  related: [landfill, recycling]
- en: fly-tipping
  zh: 非法傾倒廢物
  synonyms: [illegal dumping]
  zhSynonyms: [非法棄置廢物]
  site: [非法倒泥頭]
  mainland: [偷倒]
  definition: Depositing waste on land without lawful authority or permission.
  definitionZh: 未經合法授權或許可而在土地上棄置廢物。
  related: [trip-ticket-system, construction-waste]
- en: recycling
  zh: 循環再造
  zhSynonyms: [回收再造, 回收]
  mainland: [再生利用]
  definition: Processing waste into usable material.
  definitionZh: 把廢物加工成可用的物料。
  related: [on-site-sorting, yard-waste]
- en: yard waste
  zh: 園林廢物
  synonyms: [green waste]
  mainland: [园林垃圾]
  definition: Trunks, branches, leaves and grass from clearing or maintaining vegetation.
  definitionZh: 清除或護理植物所產生的樹幹、枝葉及草。
  related: [tree-felling, recycling]
- en: green building
  zh: 綠色建築
  synonyms: [sustainable building]
  zhSynonyms: [環保建築]
  definition: A building designed, built and run to save resources and provide healthy surroundings.
  definitionZh: 在設計、建造及營運上節省資源並提供健康環境的建築。
  related: [beam-plus, embodied-carbon]
- en: BEAM Plus
  zh: 綠建環評
  synonyms: [Building Environmental Assessment Method]
  definition: Hong Kong's green building assessment, with Platinum, Gold, Silver and Bronze ratings.
  definitionZh: 香港的綠色建築評估制度，評級分為鉑金、金、銀及銅級。
  related: [beam-professional, hong-kong-green-building-council]
- en: BEAM Professional
  zh: 綠建專才
  abbreviations: [BEAM Pro]
  definition: A practitioner accredited to guide projects through BEAM Plus assessment.
  definitionZh: 獲認可協助項目進行綠建環評的從業員。
  related: [beam-plus, hong-kong-green-building-council]
- en: Hong Kong Green Building Council
  zh: 香港綠色建築議會
  abbreviations: [HKGBC]
  definition: The non-profit body that promotes green building and certifies BEAM Plus projects.
  definitionZh: 推廣綠色建築並為綠建環評項目認證的非牟利機構。
  related: [beam-plus, green-building]
- en: LEED
  zh: 領先能源與環境設計
  synonyms: [Leadership in Energy and Environmental Design]
  mainland: [能源与环境设计先锋]
  definition: The green building rating system of the US Green Building Council.
  definitionZh: 美國綠色建築委員會的綠色建築評級制度。
  related: [beam-plus, green-building]
- en: embodied carbon
  zh: 隱含碳
  zhSynonyms: [內含碳排放]
  definition: The greenhouse gases from making, transporting, installing and disposing of building materials.
  definitionZh: 建築物料在生產、運輸、安裝及處置過程中排放的溫室氣體。
  related: [life-cycle-assessment, carbon-neutrality]
- en: carbon neutrality
  zh: 碳中和
  synonyms: [carbon neutral, net zero]
  definition: A balance between carbon emitted and removed, which Hong Kong aims to reach before 2050.
  definitionZh: 碳排放量與移除量相抵的狀態；香港的目標是在2050年前達到。
  related: [embodied-carbon, renewable-energy]
- en: carbon audit
  zh: 碳審計
  synonyms: [carbon accounting]
  mainland: [碳核查]
  definition: A systematic count of the greenhouse gas emissions of a building, project or organisation.
  definitionZh: 有系統地計算建築物、項目或機構的溫室氣體排放量。
  related: [carbon-neutrality, embodied-carbon]
- en: life cycle assessment
  zh: 生命周期評估
  abbreviations: [LCA]
  zhSynonyms: [生命週期評估]
  mainland: [生命周期评价]
  definition: An evaluation of environmental impacts from raw material extraction to end of life.
  definitionZh: 評估由開採原料至使用期終結各階段的環境影響。
  related: [embodied-carbon, green-building]
- en: renewable energy
  zh: 可再生能源
  abbreviations: [RE]
  definition: Energy from naturally replenished sources such as sunlight and wind.
  definitionZh: 來自陽光及風等可自然補充來源的能源。
  related: [carbon-neutrality, battery-energy-storage-system]
- en: urban heat island
  zh: 城市熱島效應
  abbreviations: [UHI]
  synonyms: [heat island effect]
  zhSynonyms: [熱島效應]
  definition: The higher temperature of dense urban areas compared with the countryside.
  definitionZh: 稠密市區的氣溫高於郊區的現象。
  related: [green-roof, air-ventilation-assessment]
- en: green roof
  zh: 綠化屋頂
  synonyms: [roof greening]
  zhSynonyms: [天台綠化, 屋頂綠化]
  mainland: [种植屋面]
  definition: A roof planted over waterproofing, root barrier and drainage layers.
  definitionZh: 在防水、阻根及排水層上種植植物的屋頂。
  related: [vertical-greening, urban-heat-island]
- en: vertical greening
  zh: 垂直綠化
  synonyms: [green wall, living wall]
  zhSynonyms: [綠化牆]
  definition: Plants grown up a wall or in panels fixed to it.
  definitionZh: 沿牆攀生或種在牆面組件內的植物。
  related: [green-roof, soft-landscape]
- en: light pollution
  zh: 光污染
  synonyms: [light nuisance]
  zhSynonyms: [光滋擾]
  definition: Excessive or misdirected artificial light that disturbs neighbours or wildlife.
  definitionZh: 過量或方向不當、滋擾居民或野生生物的人造光。
  related: [sensitive-receiver, mitigation-measure]
- en: battery energy storage system
  zh: 電池儲能系統
  abbreviations: [BESS]
  zhSynonyms: [儲能系統]
  site: [大尿袋]
  definition: A large battery unit, charged from a small supply, that powers site plant in place of a diesel generator.
  definitionZh: 以小容量電源充電、代替柴油發電機為地盤機械供電的大型電池組。
  related: [carbon-neutrality, non-road-mobile-machinery]
- en: tree survey
  zh: 樹木調查
  zhSynonyms: [樹木普查]
  definition: A record of the position, species, size and condition of the trees on a site.
  definitionZh: 記錄地盤內樹木位置、品種、大小及狀況的調查。
  related: [diameter-at-breast-height, tree-preservation-and-removal-proposal]
- en: tree preservation and removal proposal
  zh: 保育及移除樹木建議
  abbreviations: [TPRP]
  synonyms: [tree removal application]
  zhSynonyms: [樹木保育及移除建議書]
  definition: A submission that shows which trees will be kept, transplanted or felled and the planting offered in return.
  definitionZh: 說明哪些樹木將予保留、移植或砍伐，以及補償種植安排的申請文件。
  related: [tree-survey, compensatory-planting]
- en: tree felling
  zh: 砍伐樹木
  synonyms: [tree removal]
  zhSynonyms: [移除樹木]
  site: [斬樹]
  definition: Cutting down a tree, which usually needs prior government approval.
  definitionZh: 把樹木砍除，一般須事先獲政府批准。
  related: [tree-preservation-and-removal-proposal, tree-transplanting]
- en: tree transplanting
  zh: 樹木移植
  zhSynonyms: [移植樹木]
  site: [搬樹]
  mainland: [树木移栽]
  definition: Moving a living tree with a prepared root ball to a new place.
  definitionZh: 把活樹連同預先處理的泥膽遷往新位置。
  related: [root-ball, tree-felling]
- en: compensatory planting
  zh: 補償種植
  synonyms: [compensatory tree planting]
  zhSynonyms: [補種樹木]
  mainland: [补植]
  definition: New planting that makes up for trees lost to a project.
  definitionZh: 為彌補因工程而損失的樹木所進行的種植。
  related: [tree-felling, native-species]
- en: tree protection zone
  zh: 樹木保護區
  abbreviations: [TPZ]
  zhSynonyms: [樹木保護範圍]
  definition: A fenced area around a retained tree in which digging, storage and traffic are kept out.
  definitionZh: 保留樹木周圍的圍封範圍，禁止挖掘、存放物料及行車。
  related: [arborist, tree-survey]
- en: Old and Valuable Tree
  zh: 古樹名木
  abbreviations: [OVT]
  definition: A tree on the government's register for its size, age, rarity, form or cultural significance.
  definitionZh: 因體型、樹齡、稀有程度、形態或文化意義而列入政府名冊的樹木。
  related: [stonewall-tree, tree-protection-zone]
- en: stonewall tree
  zh: 石牆樹
  synonyms: [wall tree]
  definition: A tree, usually a banyan, rooted in the joints of an old masonry retaining wall.
  definitionZh: 扎根於舊砌石擋土牆縫隙的樹木，多為榕樹。
  related: [old-and-valuable-tree, tree-risk-assessment]
- en: tree risk assessment
  zh: 樹木風險評估
  abbreviations: [TRA]
  definition: An inspection that judges the chance and consequences of a tree or branch falling.
  definitionZh: 評定樹木倒塌或斷枝的可能性及後果的檢查。
  related: [arborist, pruning]
- en: arborist
  zh: 樹藝師
  synonyms: [tree specialist]
  zhSynonyms: [樹木專家]
  definition: A person qualified to assess and care for individual trees.
  definitionZh: 具資格評估及護理個別樹木的人。
  related: [tree-risk-assessment, pruning]
- en: diameter at breast height
  zh: 胸徑
  abbreviations: [DBH]
  zhSynonyms: [胸高直徑]
  definition: The diameter of a tree trunk measured 1.3 metres above the ground.
  definitionZh: 在離地1.3米處量度的樹幹直徑。
  related: [tree-survey, root-ball]
- en: pruning
  zh: 修剪
  synonyms: [tree pruning]
  zhSynonyms: [修樹, 修枝]
  definition: Selective cutting of branches or roots for health, safety or clearance.
  definitionZh: 為樹木健康、安全或淨空而選擇性剪除枝條或根部。
  related: [arborist, yard-waste]
- en: root ball
  zh: 泥膽
  zhSynonyms: [根球]
  mainland: [土球]
  definition: The mass of roots and soil kept with a plant when it is moved.
  definitionZh: 移植時與植物一併保留的根部及泥土。
  related: [tree-transplanting, topsoil]
- en: brown root rot
  zh: 褐根病
  abbreviations: [BRR]
  synonyms: [brown root rot disease]
  definition: An infectious fungal disease that decays tree roots and can cause sudden collapse.
  definitionZh: 使樹根腐爛並可引致樹木突然倒塌的傳染性真菌病。
  related: [tree-risk-assessment, tree-felling]
- en: soft landscape
  zh: 園景種植
  synonyms: [soft landscaping, softworks, landscape softworks]
  zhSynonyms: [綠化工程, 園境種植工程]
  mainland: [软景]
  definition: "The living part of landscape works: soil, trees, shrubs and grass."
  definitionZh: 園景工程中的泥土、樹木、灌木及草地部分。
  related: [establishment-period, topsoil]
- en: establishment period
  zh: 培植期
  zhSynonyms: [植物培植期]
  mainland: [养护期]
  definition: The period after planting during which the contractor tends plants and replaces those that fail.
  definitionZh: 種植後承建商須護理植物及更換枯死植物的期間。
  related: [soft-landscape, compensatory-planting]
- en: topsoil
  zh: 表土
  zhSynonyms: [種植土]
  site: [面泥]
  definition: The fertile upper layer of soil, saved or imported for planting.
  definitionZh: 肥沃的表層泥土，可保留或運入作種植用。
  related: [soft-landscape, stockpile]
- en: native species
  zh: 原生品種
  synonyms: [indigenous species]
  zhSynonyms: [本地原生物種]
  mainland: [乡土物种]
  definition: A plant or animal that occurs naturally in the region.
  definitionZh: 在本地區自然出現的植物或動物。
  related: [compensatory-planting, mangrove]
- en: wetland
  zh: 濕地
  definition: Land covered or saturated by water, such as marsh, fishpond or mudflat.
  definitionZh: 被水覆蓋或浸透的土地，例如沼澤、魚塘或泥灘。
  related: [mangrove, site-of-special-scientific-interest]
- en: mangrove
  zh: 紅樹林
  zhSynonyms: [紅樹]
  definition: Salt-tolerant trees and shrubs that grow on sheltered tidal mud.
  definitionZh: 生長於受屏蔽潮間泥灘的耐鹽喬木及灌木。
  related: [wetland, foreshore]
- en: Site of Special Scientific Interest
  zh: 具特殊科學價值地點
  abbreviations: [SSSI]
  zhSynonyms: [具有特別科學價值的地點]
  definition: A place listed for its notable plants, animals or geology, where development is tightly restricted.
  definitionZh: 因動植物或地質具特別價值而列入名冊、發展受嚴格限制的地點。
  related: [wetland, country-park]
- en: Air Pollution Control Ordinance
  zh: 空氣污染管制條例
  abbreviations: [APCO]
  definition: Chapter 311, which controls emissions including construction dust, plant exhaust and asbestos.
  definitionZh: 香港法例第311章，管制建造工程塵埃、機械廢氣及石棉等空氣污染。
  related: [construction-dust, specified-process]
- en: Water Pollution Control Ordinance
  zh: 水污染管制條例
  abbreviations: [WPCO]
  definition: Chapter 358, which sets up water control zones and licenses discharges into them.
  definitionZh: 香港法例第358章，設立水質管制區並以牌照管制區內的排放。
  related: [discharge-licence, water-control-zone]
- en: Waste Disposal Ordinance
  zh: 廢物處置條例
  abbreviations: [WDO]
  definition: Chapter 354, which controls the collection and disposal of waste, including construction and chemical waste.
  definitionZh: 香港法例第354章，管制廢物（包括建築廢物及化學廢物）的收集和處置。
  related: [construction-waste, chemical-waste]
- en: Agriculture, Fisheries and Conservation Department
  zh: 漁農自然護理署
  abbreviations: [AFCD]
  zhSynonyms: [漁護署]
  definition: The government department that manages country and marine parks and advises on the ecological impact of works.
  definitionZh: 管理郊野公園及海岸公園，並就工程的生態影響提供意見的政府部門。
  related: [country-park, ecological-impact-assessment]
- en: ecological impact assessment
  zh: 生態影響評估
  abbreviations: [EcoIA]
  mainland: [生态影响评价]
  definition: A study of a project's effects on habitats and wildlife, with measures to avoid or compensate for them.
  definitionZh: 評估項目對生境及野生生物的影響，並建議避免或補償措施的研究。
  related: [environmental-impact-assessment, wetland]
- en: asbestos
  zh: 石棉
  chapter: 59AD
  definition: A fibrous mineral, once common in insulation and roofing and now banned, whose dust causes lung disease and cancer.
  definitionZh: 曾常用於隔熱及屋頂物料、現已禁用的纖維狀礦物，其塵埃可引致肺病及癌症。
  related: [asbestos-containing-material, mesothelioma]
- en: registered asbestos contractor
  zh: 註冊石棉承辦商
  definition: A contractor registered with the Environmental Protection Department to remove or handle asbestos.
  definitionZh: 在環境保護署註冊、可清拆或處理石棉的承辦商。
  related: [asbestos-abatement, registered-asbestos-consultant]
- en: chemical oxygen demand
  zh: 化學需氧量
  abbreviations: [COD]
  definition: The oxygen needed to oxidise the pollutants in a water sample chemically, commonly limited by a discharge licence.
  definitionZh: 以化學方法氧化水樣本中污染物所需的氧量，是排污牌照常見的限制項目。
  related: [biochemical-oxygen-demand, discharge-licence]
- en: pH value
  zh: 酸鹼值
  synonyms: [pH]
  zhSynonyms: [pH值, 酸鹼度]
  definition: A measure of acidity or alkalinity. Water that has touched fresh cement is alkaline and must be neutralised before discharge.
  definitionZh: 表示酸鹼程度的數值；接觸過新拌水泥的水呈鹼性，須中和後才可排放。
  related: [wastewater-treatment-facility, discharge-licence]
- en: refuse transfer station
  zh: 廢物轉運站
  abbreviations: [RTS]
  mainland: [垃圾转运站]
  chapter: 354N
  definition: A facility where collected waste is compacted into containers for bulk transport to a landfill.
  definitionZh: 把收集所得的廢物壓縮入貨櫃，再大批運往堆填區的設施。
  related: [landfill, general-refuse]
- en: mosquito control
  zh: 防治蚊患
  synonyms: [anti-mosquito measures]
  zhSynonyms: [滅蚊, 控蚊]
  definition: Clearing stagnant water and applying larvicide so that mosquitoes do not breed on site.
  definitionZh: 清除積水及施放殺幼蟲劑，防止蚊子在地盤滋生。
  related: [housekeeping, temporary-drainage]
- en: carbon emission
  zh: 碳排放
  synonyms: [greenhouse gas emission]
  zhSynonyms: [溫室氣體排放]
  definition: The release of carbon dioxide and other greenhouse gases, counted as carbon dioxide equivalent.
  definitionZh: 二氧化碳及其他溫室氣體的排放，以二氧化碳當量計算。
  related: [carbon-audit, embodied-carbon]
- en: landscape works
  zh: 園境工程
  synonyms: [landscaping]
  zhSynonyms: [園景工程, 環境美化工程]
  mainland: [景观工程]
  definition: The planting, paving and outdoor features that complete the open areas of a project.
  definitionZh: 在項目的戶外範圍進行的種植、鋪地及裝設園境設施等工程。
  related: [soft-landscape, hard-landscape]
- en: hard landscape
  zh: 園景建築
  synonyms: [hard landscaping, hardscape, landscape hardworks]
  mainland: [硬景]
  definition: The built part of landscape works, such as paving, planter walls, seats and pergolas.
  definitionZh: 園景工程中的建造部分，例如鋪地、花槽牆、座椅及花棚。
  related: [soft-landscape, planter]
- en: shrub
  zh: 灌木
  definition: A woody plant lower than a tree, with several stems rising from near the ground.
  definitionZh: 較喬木矮小、由近地面處長出多條枝幹的木本植物。
  related: [soft-landscape, turf]
- en: turf
  zh: 草皮
  synonyms: [turfing, sod]
  definition: Grass cut with its roots and a thin layer of soil, laid to give instant cover.
  definitionZh: 連根及薄層泥土切出的草塊，鋪設後可即時覆蓋地面。
  related: [soft-landscape, hydroseeding]
- en: irrigation system
  zh: 灌溉系統
  definition: The pipes, water points, sprinklers or drip lines that water planted areas.
  definitionZh: 為種植區供水的喉管、取水點、灑水器或滴灌管。
  related: [soft-landscape, rainwater-harvesting]
- en: waste
  zh: 廢物
  zhSynonyms: [廢料, 垃圾]
  definition: Material that is discarded and must be reused, recycled or disposed of lawfully.
  definitionZh: 被棄置而須依法再用、循環再造或處置的物料。
  related: [construction-waste, landfill, recycling]
- en: pollution
  zh: 污染
  definition: Harm to air, water or land from dust, noise, chemicals or waste.
  definitionZh: 塵埃、噪音、化學品或廢物對空氣、水或土地造成的損害。
  related: [light-pollution, air-pollution-control-ordinance, water-pollution-control-ordinance]
- en: emission
  zh: 排放物
  zhSynonyms: [排放]
  definition: Gas, smoke or dust released into the air.
  definitionZh: 釋放到空氣中的氣體、煙或塵埃。
  related: [carbon-emission, dark-smoke, air-quality]
- en: air quality
  zh: 空氣質素
  mainland: [空气质量]
  definition: How clean the air is, judged by the concentration of pollutants.
  definitionZh: 以污染物濃度衡量的空氣清潔程度。
  related: [air-quality-objectives, indoor-air-quality]
- en: tree
  zh: 樹木
  definition: A woody plant that, on a development site, must be surveyed and then kept, transplanted or replaced.
  definitionZh: 木本植物；發展地盤內的樹木須經調查，然後保留、移植或補種。
  related: [tree-survey, tree-felling, tree-risk-assessment]
- en: environmental protection
  zh: 環境保護
  zhSynonyms: [環保]
  definition: Measures that prevent or reduce the harm that works do to their surroundings.
  definitionZh: 防止或減少工程損害周圍環境的措施。
  related: [environmental-protection-department, pollution]
