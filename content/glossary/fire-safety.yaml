- en: fire safety
  zh: 消防安全
  zhSynonyms: [防火安全]
  definition: The prevention of fire and the protection of people and property through construction, installations and management.
  definitionZh: 透過建築構造、消防裝置及管理，預防火警並保障人命財產。
  related: [means-of-escape, fire-service-installation, fire-resisting-construction]
- en: Fire Services Department
  zh: 消防處
  abbreviations: [FSD]
  site: [消防]
  definition: The department that fights fires, provides rescue and ambulance services, and vets and inspects fire service installations.
  definitionZh: 負責滅火、救援及救護服務，並審批和檢查消防裝置的部門。
  related: [director-of-fire-services, fire-services-inspection]
- en: Director of Fire Services
  zh: 消防處處長
  abbreviations: [D of FS]
  definition: The head of the Fire Services Department and the authority for fire service installation requirements.
  definitionZh: 消防處的首長，負責訂定消防裝置方面的要求。
  related: [fire-services-department, fsi-code]
- en: fire service installation
  zh: 消防裝置
  abbreviations: [FSI, FS]
  synonyms: [fire service installation or equipment, fire services]
  zhSynonyms: [消防裝置或設備, 消防裝置及設備, 消防設備]
  mainland: [消防设施]
  definition: A system or equipment provided to detect, warn of, limit or put out a fire, or to help escape and firefighting.
  definitionZh: 為偵測火警、發出警報、限制或撲滅火勢，或協助逃生及滅火而設的系統或設備。
  related: [fsi-code, registered-fire-service-installation-contractor, sprinkler-system]
- en: registered fire service installation contractor
  zh: 註冊消防裝置承辦商
  abbreviations: [RFSIC]
  synonyms: [FSI contractor, FS contractor]
  zhSynonyms: [消防承辦商]
  definition: A contractor registered in Class 1, 2 or 3 to install, maintain, repair and inspect fire service installations.
  definitionZh: 按第1、2或3級註冊，可裝置、保養、修理及檢查消防裝置的承辦商。
  related: [certificate-of-fire-service-installation-and-equipment, fire-service-installation]
- en: certificate of fire service installation and equipment
  zh: 消防裝置及設備證書
  abbreviations: [FS 251]
  synonyms: [Form FS251]
  site: [251紙]
  definition: The certificate that a registered contractor issues after installing, repairing or inspecting an installation, with a copy to the Fire Services Department.
  definitionZh: 註冊承辦商在裝置、修理或檢查消防裝置後發出的證書，副本須送交消防處。
  related: [annual-inspection-of-fire-service-installations, registered-fire-service-installation-contractor]
- en: Fire Services Certificate
  zh: 消防證書
  abbreviations: [FS 172]
  synonyms: [Form FS172]
  site: [消防紙]
  mainland: [消防验收合格意见书]
  definition: The certificate that a new building's fire service installations have been provided and work satisfactorily, needed for an occupation permit.
  definitionZh: 證明新建築物的消防裝置已裝妥且運作良好的證書，是申領佔用許可證的所需文件。
  related: [fire-services-inspection, fsi-501, occupation-permit]
- en: FSI 501
  zh: 消防裝置檢查及測試申請表
  synonyms: [Form 501, FSI/501]
  zhSynonyms: [表格501]
  definition: The form by which the authorized person and contractor ask the Fire Services Department to inspect completed installations.
  definitionZh: 認可人士及承辦商向消防處申請檢查已完成消防裝置的表格。
  related: [fire-services-inspection, fire-services-certificate]
- en: FSI 314
  zh: 消防裝置圖則呈交表格
  synonyms: [Form 314, FSI/314]
  zhSynonyms: [表格314]
  definition: The form that accompanies fire service installation drawings submitted to the Fire Services Department.
  definitionZh: 向消防處呈交消防裝置圖則時一併遞交的表格。
  related: [fsi-501, fire-service-installation]
- en: fire services inspection
  zh: 消防驗收
  synonyms: [FSD inspection, FS inspection, acceptance inspection]
  zhSynonyms: [消防檢查]
  site: [驗消防]
  definition: The Fire Services Department's on-site testing of completed installations before it certifies them.
  definitionZh: 消防處在發出證書前，到場測試已完成的消防裝置。
  related: [fsi-501, fire-services-certificate]
- en: annual inspection of fire service installations
  zh: 消防裝置年檢
  synonyms: [annual FSI inspection]
  zhSynonyms: [消防年檢]
  definition: The inspection by a registered contractor that an owner must arrange at least once every 12 months.
  definitionZh: 擁有人須安排註冊承辦商每12個月最少進行一次的消防裝置檢查。
  related: [certificate-of-fire-service-installation-and-equipment, registered-fire-service-installation-contractor]
- en: FSI Code
  zh: 最低限度之消防裝置及設備守則
  synonyms: [Code of Practice for Minimum Fire Service Installations and Equipment, red book]
  zhSynonyms: [消防裝置守則]
  site: [紅皮書]
  definition: The Fire Services Department's code that lists the installations each type of premises needs and how they are specified.
  definitionZh: 消防處的守則，列明各類處所須設置的消防裝置及其規格。
  related: [fire-safety-code, fire-service-installation]
- en: Fire Safety Code
  zh: 建築物消防安全守則
  synonyms: [FS Code, Code of Practice for Fire Safety in Buildings]
  zhSynonyms: [消防安全守則]
  definition: The Buildings Department's code on means of escape, fire resisting construction, means of access and fire safety management.
  definitionZh: 屋宇署就逃生途徑、耐火結構、進出途徑及消防安全管理發出的守則。
  related: [means-of-escape, fire-resisting-construction, means-of-access]
- en: Fire Safety (Buildings) Ordinance
  zh: 消防安全（建築物）條例
  synonyms: [Cap. 572]
  definition: The law that requires older composite and domestic buildings to upgrade their fire safety.
  definitionZh: 規定舊式綜合用途及住用建築物提升消防安全水平的法例。
  related: [fire-safety-direction, fire-safety-improvement-works-subsidy-scheme]
- en: Fire Safety (Commercial Premises) Ordinance
  zh: 消防安全（商業處所）條例
  synonyms: [Cap. 502]
  definition: The law that requires fire safety upgrading of certain commercial premises and older commercial buildings.
  definitionZh: 規定某些商業處所及舊式商業建築物提升消防安全水平的法例。
  related: [prescribed-commercial-premises, specified-commercial-building]
- en: Fire Safety (Industrial Buildings) Ordinance
  zh: 消防安全（工業建築物）條例
  synonyms: [Cap. 636]
  definition: The law that requires older industrial buildings to upgrade their fire safety.
  definitionZh: 規定舊式工業建築物提升消防安全水平的法例。
  related: [fire-safety-direction, fire-safety-compliance-order]
- en: fire safety direction
  zh: 消防安全指示
  abbreviations: [FSDn]
  chapter: "572"
  definition: A notice from the Fire Services or Buildings Department that tells an owner or occupier which fire safety improvements to make.
  definitionZh: 消防處或屋宇署向擁有人或佔用人發出，指明須進行哪些消防安全改善措施的通知。
  related: [fire-safety-compliance-order, fire-safety-buildings-ordinance]
- en: fire safety compliance order
  zh: 符合消防安全令
  abbreviations: [FSCO]
  chapter: "572"
  definition: A magistrate's order to carry out the requirements of a fire safety direction that has not been obeyed.
  definitionZh: 裁判官在消防安全指示未獲遵從時，命令有關人士履行其規定的命令。
  related: [fire-safety-direction, fire-safety-buildings-ordinance]
- en: fire safety improvement direction
  zh: 改善消防安全指示
  chapter: "502"
  definition: A direction to upgrade fire safety in a specified commercial building.
  definitionZh: 要求提升指明商業建築物消防安全的指示。
  related: [specified-commercial-building, fire-safety-direction]
- en: prescribed commercial premises
  zh: 訂明商業處所
  abbreviations: [PCP]
  chapter: "502"
  definition: Premises above a set floor area used for listed businesses such as banks, supermarkets and shopping arcades.
  definitionZh: 樓面面積超過指定數值，並用作銀行、超級市場或商場等表列業務的處所。
  related: [fire-safety-commercial-premises-ordinance, fire-safety-direction]
- en: specified commercial building
  zh: 指明商業建築物
  abbreviations: [SCB]
  chapter: "502"
  definition: A commercial building built, or first submitted for approval, by 1 March 1987 and so subject to fire safety upgrading.
  definitionZh: 在1987年3月1日或之前建成或首次呈交圖則，因而須提升消防安全的商業建築物。
  related: [fire-safety-improvement-direction, fire-safety-commercial-premises-ordinance]
- en: fire hazard
  zh: 火警危險
  mainland: [火灾隐患]
  definition: A condition that makes fire more likely or more dangerous, such as a blocked exit or defective installation.
  definitionZh: 增加火警發生機會或危險程度的情況，例如出口受阻或消防裝置失效。
  related: [fire-hazard-abatement-notice, means-of-escape]
- en: fire hazard abatement notice
  zh: 消除火警危險通知書
  abbreviations: [FHAN]
  chapter: 95F
  definition: A Fire Services Department notice that requires a fire hazard to be removed within a stated time.
  definitionZh: 消防處要求在指明期限內消除火警危險的通知書。
  related: [fire-hazard, fire-services-department]
- en: Fire Safety Improvement Works Subsidy Scheme
  zh: 消防安全改善工程資助計劃
  abbreviations: [FSWS]
  definition: A government subsidy, run by the Urban Renewal Authority, that helps owners of old composite buildings to comply with fire safety directions.
  definitionZh: 由市區重建局執行的政府資助計劃，協助舊式綜合用途樓宇業主遵從消防安全指示。
  related: [fire-safety-direction, fire-safety-buildings-ordinance]
- en: FSI shutdown notice
  zh: 消防裝置關閉通知書
  synonyms: [shutdown notification]
  definition: A contractor's notification to the Fire Services Department that an installation will be out of service for works.
  definitionZh: 承辦商就消防裝置因工程而暫停運作，向消防處作出的通知。
  related: [registered-fire-service-installation-contractor, fire-watch]
- en: dangerous goods
  zh: 危險品
  abbreviations: [DG]
  mainland: [危险化学品]
  definition: Explosive, flammable, toxic, corrosive and similar substances whose storage and conveyance are controlled by law.
  definitionZh: 貯存及運送受法例管制的爆炸性、易燃、有毒或腐蝕性等物質。
  related: [dangerous-goods-store, special-hazard]
- en: dangerous goods store
  zh: 危險品貯存所
  synonyms: [DG store]
  zhSynonyms: [危險品倉庫]
  site: [危險品倉]
  mainland: [危险品库房]
  definition: A licensed, fire-separated and ventilated store for dangerous goods above the exempt quantity.
  definitionZh: 用以存放超過豁免量的危險品，設有防火分隔及通風的持牌貯存所。
  related: [dangerous-goods, automatic-fixed-sprayer-unit]
- en: fire engineering
  zh: 消防工程學
  synonyms: [fire engineering approach, performance-based fire safety design]
  zhSynonyms: [消防工程方法]
  mainland: [性能化防火设计]
  definition: Showing by analysis of fire, smoke and evacuation that a design is safe, as an alternative to prescriptive rules.
  definitionZh: 透過分析火勢、煙霧及疏散情況證明設計安全，以替代規範式條文的方法。
  related: [available-safe-egress-time, heat-release-rate]
- en: fire safety management plan
  zh: 消防安全管理計劃
  abbreviations: [FSMP]
  definition: A document that sets out how a building's fire provisions are maintained, staff trained and emergencies handled.
  definitionZh: 列明如何保養大廈消防設施、培訓員工及處理緊急事故的文件。
  related: [fire-drill, fire-engineering]
- en: fire load
  zh: 燃燒負荷
  zhSynonyms: [火荷載]
  mainland: [火灾荷载]
  definition: The heat that all the combustible contents of a space could release.
  definitionZh: 空間內所有可燃物完全燃燒時可釋放的熱量。
  related: [heat-release-rate, combustible-material]
- en: flashover
  zh: 閃燃
  mainland: [轰燃]
  definition: The sudden change from a local fire to the burning of all exposed combustibles in a room.
  definitionZh: 火勢由局部燃燒驟然發展至室內所有外露可燃物同時燃燒的現象。
  related: [fire-load, heat-release-rate]
- en: heat release rate
  zh: 熱釋放率
  abbreviations: [HRR]
  mainland: [热释放速率]
  definition: The power of a fire, in kilowatts or megawatts, used to define a design fire.
  definitionZh: 火在單位時間內釋放的熱量，以千瓦或兆瓦表示，用以界定設計火災。
  related: [fire-engineering, fire-load]
- en: available safe egress time
  zh: 可用安全疏散時間
  abbreviations: [ASET]
  definition: The time from ignition until smoke or heat makes escape routes untenable.
  definitionZh: 由起火至煙或熱令逃生路線不能使用的時間。
  related: [required-safe-egress-time, fire-engineering]
- en: required safe egress time
  zh: 所需安全疏散時間
  abbreviations: [RSET]
  mainland: [必需安全疏散时间]
  definition: The time from ignition that occupants need to be alerted, respond and reach safety.
  definitionZh: 由起火至佔用人獲得警報、作出反應並到達安全地方所需的時間。
  related: [available-safe-egress-time, evacuation]
- en: use classification
  zh: 用途類別
  synonyms: [use class]
  definition: The grouping of premises by use in the Fire Safety Code, which sets occupancy, compartment size and fire resistance.
  definitionZh: 《建築物消防安全守則》按用途對處所作出的分類，用以決定佔用人數、隔室大小及耐火要求。
  related: [fire-safety-code, occupant-capacity]
- en: active fire protection
  zh: 主動式消防措施
  mainland: [主动防火]
  definition: Systems that act when a fire occurs, such as alarms, sprinklers and smoke extraction.
  definitionZh: 在火警發生時啟動的系統，例如警報、花灑及排煙系統。
  related: [passive-fire-protection, fire-service-installation]
- en: passive fire protection
  zh: 被動式防火措施
  abbreviations: [PFP]
  mainland: [被动防火]
  definition: Built-in construction that contains fire and protects the structure without needing to operate.
  definitionZh: 無須啟動而能限制火勢及保護結構的建築構造。
  related: [active-fire-protection, fire-resisting-construction]
- en: means of escape
  zh: 逃生途徑
  abbreviations: [MOE]
  synonyms: [means of egress]
  zhSynonyms: [走火通道, 逃生通道]
  mainland: [安全疏散通道]
  definition: The doors, corridors and stairs by which occupants can reach safety in a fire.
  definitionZh: 火警時供佔用人前往安全地方的門、走廊及樓梯。
  related: [exit-route, required-staircase, travel-distance]
- en: exit route
  zh: 出口路線
  synonyms: [escape route]
  zhSynonyms: [逃生路線]
  site: [走火路線]
  mainland: [疏散路线]
  definition: A continuous path from a point in a building to an ultimate place of safety.
  definitionZh: 由建築物內某一點通往最終安全地點的連續路線。
  related: [means-of-escape, ultimate-place-of-safety]
- en: required staircase
  zh: 規定的樓梯
  synonyms: [escape staircase, exit staircase, fire escape]
  zhSynonyms: [逃生樓梯, 走火樓梯]
  site: [走火梯, 後樓梯]
  mainland: [疏散楼梯]
  chapter: 123F
  definition: A stair that must be provided for escape or firefighting access.
  definitionZh: 為逃生或消防進出而必須設置的樓梯。
  related: [discharge-value, protected-lobby]
- en: scissor staircase
  zh: 鉸剪式樓梯
  synonyms: [scissor stair]
  zhSynonyms: [較剪式樓梯]
  site: [鉸剪梯, 較剪梯]
  mainland: [剪刀楼梯]
  definition: Two interlocking stairs in one core, separated by fire resisting construction.
  definitionZh: 同一梯井內互相交疊，以耐火結構分隔的兩道樓梯。
  related: [required-staircase, fire-barrier]
- en: protected lobby
  zh: 防護門廊
  synonyms: [smoke lobby]
  zhSynonyms: [防煙門廊]
  site: [防煙間]
  mainland: [防烟前室, 前室]
  definition: A fire resisting lobby with self-closing doors that keeps smoke from a stair or exit.
  definitionZh: 設有自動關閉門的耐火門廊，用以阻止煙霧進入樓梯或出口。
  related: [smoke-door, required-staircase]
- en: protected exit
  zh: 防護出口
  definition: A stair or passage enclosed by fire barriers that leads to an ultimate place of safety.
  definitionZh: 以防火屏障圍封，通往最終安全地點的樓梯或通道。
  related: [required-staircase, ultimate-place-of-safety]
- en: protected corridor
  zh: 防護走廊
  definition: A corridor separated from the adjoining rooms by fire resisting walls and doors.
  definitionZh: 以耐火牆及防火門與毗鄰房間分隔的走廊。
  related: [protected-exit, fire-door]
- en: travel distance
  zh: 行走距離
  mainland: [疏散距离]
  definition: The length of the escape path to a protected exit or place of safety, which the code limits.
  definitionZh: 沿逃生路線前往防護出口或安全地點的距離，其上限由守則訂明。
  related: [direct-distance, dead-end]
- en: direct distance
  zh: 直接距離
  definition: The distance measured in straight lines from a point in a room to its exit door.
  definitionZh: 由房間內某一點以直線量度至出口門的距離。
  related: [travel-distance, exit-door]
- en: dead end
  zh: 盡頭路
  synonyms: [dead-end corridor]
  site: [掘頭路]
  mainland: [袋形走道]
  definition: A part of a floor from which escape is possible in one direction only.
  definitionZh: 樓層內只可循單一方向逃生的部分。
  related: [travel-distance, exit-route]
- en: occupant capacity
  zh: 佔用人數
  synonyms: [occupant load]
  zhSynonyms: [可容納人數]
  mainland: [疏散人数]
  definition: The number of people assumed to be in a room or storey when sizing its exits.
  definitionZh: 計算出口數目及闊度時，假定房間或樓層內的人數。
  related: [discharge-value, use-classification]
- en: discharge value
  zh: 疏散數值
  zhSynonyms: [通行量]
  definition: The number of people that a stair can serve, given its width and the storeys it connects.
  definitionZh: 按樓梯闊度及所連接的層數計算，該樓梯可供疏散的人數。
  related: [required-staircase, occupant-capacity]
- en: ultimate place of safety
  zh: 最終安全地點
  mainland: [室外安全区域]
  definition: A street or open area at ground level where people are clear of the fire and can disperse.
  definitionZh: 位於地面，可讓人遠離火場並散去的街道或露天地方。
  related: [exit-route, protected-exit]
- en: refuge floor
  zh: 庇護層
  zhSynonyms: [避火層]
  site: [隔火層]
  mainland: [避难层]
  chapter: 123M
  definition: A protected, open-sided floor in a tall building where escaping people can rest or change stairs.
  definitionZh: 高層建築物內受保護及對外通風的樓層，供逃生者暫歇或轉換樓梯。
  related: [required-staircase, drencher-system]
- en: temporary refuge space
  zh: 臨時庇護處
  abbreviations: [TRS]
  mainland: [避难间]
  definition: A protected space where a person with a disability can wait for rescue.
  definitionZh: 供殘疾人士等候救援的受保護空間。
  related: [firemans-lift-lobby, refuge-floor]
- en: exit door
  zh: 出口門
  synonyms: [fire exit, emergency exit]
  zhSynonyms: [緊急出口, 太平門]
  site: [走火門]
  mainland: [疏散门]
  definition: A door on an escape route that can be opened from inside without a key.
  definitionZh: 位於逃生路線上，無須鑰匙即可從內開啟的門。
  related: [panic-bar, exit-sign]
- en: panic bar
  zh: 推閂
  synonyms: [panic bolt, push bar]
  zhSynonyms: [緊急推桿]
  mainland: [逃生推杠锁]
  definition: A horizontal bar that releases an exit door when pushed.
  definitionZh: 一經推壓即可開啟出口門的橫桿。
  related: [exit-door, evacuation]
- en: exit sign
  zh: 出口指示牌
  zhSynonyms: [出路指示牌]
  site: [出路牌, 出路燈箱]
  mainland: [安全出口标志]
  definition: An illuminated sign that marks an exit and stays lit when the mains fails.
  definitionZh: 標示出口位置，停電時仍保持亮着的發光指示牌。
  related: [directional-sign, emergency-lighting]
- en: directional sign
  zh: 方向指示牌
  mainland: [疏散指示标志]
  definition: An arrowed sign that leads people to an exit which is not in direct view.
  definitionZh: 以箭嘴引導人們前往視線以外出口的指示牌。
  related: [exit-sign, exit-route]
- en: emergency lighting
  zh: 應急照明
  synonyms: [emergency light]
  zhSynonyms: [緊急照明]
  site: [應急燈]
  definition: Lighting run from batteries or a generator that shows escape routes when the normal supply fails.
  definitionZh: 正常供電中斷時由電池或發電機供電，照亮逃生路線的照明。
  related: [exit-sign, emergency-generator]
- en: evacuation
  zh: 疏散
  zhSynonyms: [撤離]
  site: [走火]
  definition: The orderly movement of people from danger to a safe place.
  definitionZh: 把人有秩序地由危險地方撤往安全地方。
  related: [fire-drill, means-of-escape]
- en: fire drill
  zh: 火警演習
  synonyms: [evacuation drill]
  zhSynonyms: [消防演習]
  site: [走火警]
  mainland: [消防演练]
  definition: A rehearsal of raising the alarm, evacuating and taking a roll call.
  definitionZh: 發出警報、疏散及點名程序的演練。
  related: [evacuation, fire-safety-management-plan]
- en: balcony approach
  zh: 露台式通道
  synonyms: [open corridor access]
  mainland: [敞开式外廊]
  definition: An access corridor open to the outside air that links units to a stair.
  definitionZh: 對外開敞，連接各單位與樓梯的通道。
  related: [exit-route, protected-corridor]
- en: fire resisting construction
  zh: 耐火結構
  abbreviations: [FRC]
  synonyms: [fire resistant construction]
  zhSynonyms: [耐火構造]
  definition: Walls, floors, doors and structure built to stand and hold back fire for a stated time.
  definitionZh: 能在指定時間內保持穩定並阻隔火勢的牆、樓板、門及結構。
  related: [fire-resistance-rating, fire-compartment]
- en: fire resistance rating
  zh: 耐火效能
  abbreviations: [FRR, FRP]
  synonyms: [fire resistance period, fire rating]
  zhSynonyms: [耐火時效, 抗火時效]
  mainland: [耐火极限]
  definition: The minutes for which an element meets the stability, integrity and insulation criteria in a standard test, written like -/60/60.
  definitionZh: 構件在標準測試中符合穩定性、完整性及隔熱性準則的分鐘數，寫法如-/60/60。
  related: [integrity, insulation-criterion, fire-resistance-test]
- en: fire compartment
  zh: 防火間
  synonyms: [compartmentation, compartment]
  zhSynonyms: [防火隔室]
  mainland: [防火分区]
  chapter: "572"
  definition: Part of a building enclosed by fire barriers so that a fire is kept within it.
  definitionZh: 建築物內以防火屏障圍封，把火勢局限於其中的部分。
  related: [fire-barrier, fire-shutter]
- en: fire barrier
  zh: 防火屏障
  synonyms: [fire separation]
  zhSynonyms: [防火分隔]
  definition: A wall, floor, door or other construction with a fire resistance rating that separates two spaces.
  definitionZh: 具耐火效能，用以分隔兩個空間的牆、樓板、門或其他構造。
  related: [fire-compartment, fire-stopping]
- en: fire wall
  zh: 防火牆
  synonyms: [compartment wall, fire-rated wall]
  zhSynonyms: [耐火牆, 隔火牆]
  definition: A wall built to stop fire passing between compartments or buildings.
  definitionZh: 用以阻止火勢在防火間或建築物之間蔓延的牆。
  related: [fire-barrier, fire-compartment]
- en: fire door
  zh: 防火門
  synonyms: [fire-rated door, fire resisting door, FRR door]
  zhSynonyms: [耐火門]
  definition: A tested assembly of leaf, frame and ironmongery that closes itself and resists fire.
  definitionZh: 由門扇、門框及五金組成，經測試能耐火並會自動關閉的門。
  related: [self-closing-device, intumescent-seal, smoke-door]
- en: smoke door
  zh: 防煙門
  synonyms: [smoke stop door]
  site: [煙門]
  definition: A self-closing door that keeps smoke out of stairs and lobbies and must not be wedged open.
  definitionZh: 阻止煙霧進入樓梯及門廊的自動關閉門，不得楔開。
  related: [fire-door, smoke-seal]
- en: self-closing device
  zh: 自動關閉裝置
  mainland: [自闭装置]
  definition: A closer or spring that returns a fire door to its shut position after use.
  definitionZh: 使防火門在開啟後自動關上的門鼓或彈簧。
  related: [fire-door, hold-open-device]
- en: hold-open device
  zh: 常開裝置
  synonyms: [magnetic door holder]
  mainland: [电磁门吸, 防火门释放器]
  definition: A magnet that keeps a fire door open and releases it on an alarm or power failure.
  definitionZh: 保持防火門開啟，並在警報或停電時將其釋放的電磁裝置。
  related: [self-closing-device, fire-door]
- en: smoke seal
  zh: 防煙封條
  site: [防煙條]
  mainland: [防烟密封条]
  definition: A brush or blade strip round a door that limits smoke leakage.
  definitionZh: 裝於門邊以減少煙霧滲漏的毛刷或膠條。
  related: [intumescent-seal, smoke-door]
- en: intumescent seal
  zh: 膨脹式防火封條
  synonyms: [intumescent strip]
  site: [防火條]
  mainland: [防火膨胀密封条]
  definition: A strip that swells in heat to close the gap round a fire door.
  definitionZh: 受熱膨脹以封閉防火門邊縫隙的封條。
  related: [fire-door, smoke-seal]
- en: intumescent paint
  zh: 膨脹式防火漆
  synonyms: [intumescent coating, fireproof paint]
  zhSynonyms: [防火漆]
  site: [防火油]
  mainland: [膨胀型防火涂料]
  definition: A thin coating that foams in a fire to insulate steelwork.
  definitionZh: 遇火發泡，為鋼結構隔熱的薄塗層。
  related: [sprayed-fire-protection, fire-resistance-rating]
- en: fire shutter
  zh: 防火捲閘
  synonyms: [fire roller shutter]
  zhSynonyms: [防火閘, 防火卷閘]
  mainland: [防火卷帘]
  definition: A fire resisting roller shutter that descends automatically to close a large opening in a compartment.
  definitionZh: 火警時自動降下，以封閉防火間大型開口的耐火捲閘。
  related: [fire-compartment, fusible-link]
- en: fire damper
  zh: 防火閘
  abbreviations: [FD]
  zhSynonyms: [防火風閘, 防火擋板]
  mainland: [防火阀]
  definition: A device in a duct that shuts when heated, where the duct crosses a fire barrier.
  definitionZh: 裝於風管穿過防火屏障之處，受熱即關閉的裝置。
  related: [fusible-link, smoke-damper, air-duct]
- en: smoke damper
  zh: 防煙閘
  abbreviations: [MFSD]
  synonyms: [fire and smoke damper, motorised fire and smoke damper]
  mainland: [防烟阀, 排烟阀]
  definition: A motorised low-leakage damper that opens or closes on an alarm signal to control smoke.
  definitionZh: 按警報訊號開關以控制煙霧的低洩漏電動風閘。
  related: [fire-damper, smoke-extraction-system]
- en: fusible link
  zh: 易熔連桿
  zhSynonyms: [保險連桿, 易熔片]
  definition: A soldered link that parts at a set temperature to release a damper or shutter.
  definitionZh: 在指定溫度熔斷，以釋放防火閘或捲閘的連接件。
  related: [fire-damper, fire-shutter]
- en: fire stopping
  zh: 防火封堵
  synonyms: [firestop, penetration seal, fire seal, fire stop]
  zhSynonyms: [擋火物, 防火填料]
  definition: Material that seals joints and gaps round services so that a fire barrier keeps its rating.
  definitionZh: 封堵接縫及管線周圍空隙，使防火屏障維持耐火效能的物料。
  related: [fire-collar, fire-barrier]
- en: fire collar
  zh: 防火套環
  synonyms: [intumescent collar]
  site: [防火圈]
  mainland: [阻火圈]
  definition: A collar whose lining expands in a fire to close the hole left by a melting plastic pipe.
  definitionZh: 內層遇火膨脹，以封閉膠管熔化後所留孔洞的套環。
  related: [fire-stopping, intumescent-seal]
- en: fire-rated glass
  zh: 防火玻璃
  synonyms: [fire resisting glazing, fire resistant glass]
  zhSynonyms: [耐火玻璃]
  definition: Glass tested in its frame to hold back flame, and in some types heat, for a stated time.
  definitionZh: 連同框架經測試，能在指定時間內阻隔火焰的玻璃，部分類型亦能隔熱。
  related: [integrity, insulation-criterion]
- en: fire-rated board
  zh: 防火板
  synonyms: [fire protection board, fire board]
  zhSynonyms: [耐火板]
  definition: Calcium silicate or similar board used to form fire resisting walls, ceilings and casings.
  definitionZh: 用以建造耐火牆、天花及包封的矽酸鈣板或同類板材。
  related: [fire-rated-enclosure, passive-fire-protection]
- en: fire-rated enclosure
  zh: 耐火圍封
  synonyms: [FRR enclosure]
  mainland: [防火包覆]
  definition: A fire resisting casing round services that pass through a protected lobby or exit.
  definitionZh: 包圍穿過防護門廊或出口的管線的耐火外殼。
  related: [fire-rated-board, protected-lobby]
- en: sprayed fire protection
  zh: 防火噴塗
  synonyms: [fireproofing spray, vermiculite spray]
  mainland: [厚型防火涂料]
  definition: A thick cement- or gypsum-based layer sprayed on steel to delay its heating.
  definitionZh: 噴於鋼材表面以延緩其升溫的水泥或石膏基厚塗層。
  related: [intumescent-paint, passive-fire-protection]
- en: cavity barrier
  zh: 空腔防火屏障
  mainland: [空腔挡火隔断]
  definition: A barrier that stops fire and smoke travelling through a concealed void.
  definitionZh: 阻止火及煙經隱蔽空腔蔓延的屏障。
  related: [fire-stopping, fire-barrier]
- en: integrity
  zh: 完整性
  synonyms: [fire integrity]
  mainland: [耐火完整性]
  definition: The ability of a separating element to keep flames and hot gases from passing through in a fire test.
  definitionZh: 分隔構件在耐火測試中阻止火焰及熱氣穿透的能力。
  related: [insulation-criterion, fire-resistance-rating]
- en: insulation criterion
  zh: 隔熱性
  synonyms: [fire insulation]
  mainland: [耐火隔热性]
  definition: The limit on temperature rise of the face away from the fire in a fire resistance test.
  definitionZh: 耐火測試中對構件背火面溫度升幅的限制。
  related: [integrity, fire-resistance-rating]
- en: fire resistance test
  zh: 耐火測試
  synonyms: [fire test]
  mainland: [耐火试验]
  definition: A furnace test of a specimen under a standard heating curve to establish its rating.
  definitionZh: 按標準升溫曲線在爐內測試試件，以確定其耐火效能。
  related: [fire-resistance-rating, integrity]
- en: non-combustible material
  zh: 不可燃物料
  zhSynonyms: [不燃物料]
  mainland: [不燃材料]
  definition: A material shown by a standard test to add practically nothing to a fire.
  definitionZh: 經標準測試證明幾乎不會助長火勢的物料。
  related: [combustible-material, surface-spread-of-flame]
- en: combustible material
  zh: 可燃物料
  zhSynonyms: [可燃物]
  mainland: [可燃材料]
  definition: A material that can ignite and burn, such as timber or foam plastic.
  definitionZh: 可被點燃及燃燒的物料，例如木材及發泡膠。
  related: [non-combustible-material, fire-load]
- en: surface spread of flame
  zh: 表面火焰蔓延
  synonyms: [flame spread]
  mainland: [火焰传播]
  definition: How fast and far flame travels over a lining, used to class wall and ceiling finishes.
  definitionZh: 火焰沿襯層表面擴散的速度及距離，用以把牆身及天花飾面分級。
  related: [flame-retardant, combustible-material]
- en: flame retardant
  zh: 阻燃劑
  synonyms: [fire retardant]
  zhSynonyms: [防火溶液, 抗火劑]
  definition: An additive or treatment that makes fabric, netting or timber harder to ignite and slower to burn.
  definitionZh: 使布料、棚網或木材較難點燃及減慢燃燒的添加劑或處理劑。
  related: [surface-spread-of-flame, combustible-material]
- en: special hazard
  zh: 特殊危險
  synonyms: [area of special hazard]
  definition: A room of unusually high fire risk, such as a transformer or boiler room, that needs its own fire enclosure.
  definitionZh: 火警風險特別高而須獨立作耐火圍封的地方，例如變壓器房或鍋爐房。
  related: [fire-compartment, dangerous-goods-store]
- en: means of access
  zh: 進出途徑
  abbreviations: [MOA]
  synonyms: [means of access for firefighting and rescue]
  zhSynonyms: [消防和救援進出途徑]
  definition: The roads, stairs and lifts by which firefighters reach every part of a building.
  definitionZh: 供消防員到達建築物各部分的道路、樓梯及升降機。
  related: [emergency-vehicular-access, firemans-lift]
- en: emergency vehicular access
  zh: 緊急車輛通道
  abbreviations: [EVA]
  mainland: [消防车道]
  chapter: "123"
  definition: A road kept clear so that fire appliances and ambulances can reach and work beside a building.
  definitionZh: 須保持暢通，供消防車及救護車駛近建築物並展開行動的通道。
  related: [means-of-access, fire-appliance]
- en: fireman's lift
  zh: 消防員升降機
  synonyms: [firefighting lift, firefighter's lift, fire lift]
  zhSynonyms: [消防升降機]
  site: [消防𨋢]
  mainland: [消防电梯]
  chapter: 123F
  definition: A protected lift with an emergency supply that firefighters can take under their own control.
  definitionZh: 設有防護及應急電源，可由消防員專用操控的升降機。
  related: [firemans-lift-lobby, firemans-switch]
- en: fireman's lift lobby
  zh: 消防員升降機大堂
  synonyms: [lobby to fireman's lift]
  mainland: [消防电梯前室]
  definition: The protected lobby from which firefighters leave the lift and reach a stair and the floor.
  definitionZh: 供消防員離開升降機後前往樓梯及樓層的防護門廊。
  related: [firemans-lift, protected-lobby]
- en: firefighting and rescue stairway
  zh: 消防和救援樓梯間
  abbreviations: [FRS]
  zhSynonyms: [滅火及救援樓梯間]
  chapter: 123F
  definition: A protected core of stair, fireman's lift and lobbies, used in industrial buildings and deep basements.
  definitionZh: 由樓梯、消防員升降機及門廊組成的防護通道，用於工業建築物及深層地庫。
  related: [firemans-lift, means-of-access]
- en: fireman's switch
  zh: 消防員開關掣
  synonyms: [fireman's emergency switch]
  site: [消防掣]
  mainland: [消防员开关]
  definition: A switch by which firefighters take over a lift or cut power to a high voltage sign.
  definitionZh: 供消防員接管升降機，或切斷高壓招牌電源的開關。
  related: [firemans-lift, lift-homing]
- en: fire appliance
  zh: 消防車
  synonyms: [fire engine]
  zhSynonyms: [消防車輛]
  site: [救火車]
  definition: A vehicle equipped for firefighting or rescue, such as a pump or turntable ladder.
  definitionZh: 配備滅火或救援裝備的車輛，例如泵車及旋轉台鋼梯車。
  related: [emergency-vehicular-access, fire-service-inlet]
- en: fire control centre
  zh: 消防控制中心
  abbreviations: [FCC]
  synonyms: [fire control room, fire command centre]
  zhSynonyms: [消防控制室]
  definition: A room near the entrance that holds the fire panels and serves as the firefighters' command point.
  definitionZh: 位於入口附近，設有消防控制板並供消防員指揮行動的房間。
  related: [fire-alarm-control-panel, means-of-access]
- en: lift homing
  zh: 升降機歸位
  synonyms: [lift recall]
  mainland: [电梯迫降]
  definition: The automatic return of lifts to a designated floor on a fire signal.
  definitionZh: 升降機收到火警訊號後自動返回指定樓層。
  related: [firemans-switch, fire-alarm-system]
- en: sprinkler system
  zh: 花灑系統
  synonyms: [automatic sprinkler system, sprinkler, wet pipe sprinkler system]
  zhSynonyms: [自動花灑系統, 自動灑水系統, 消防花灑]
  site: [花灑]
  mainland: [自动喷水灭火系统, 喷淋系统]
  definition: Pipework with heat-operated heads that spray water on a fire and raise the alarm.
  definitionZh: 設有感熱花灑頭的管網，能自動向火源灑水並發出警報。
  related: [sprinkler-head, sprinkler-control-valve, hazard-classification]
- en: sprinkler head
  zh: 花灑頭
  synonyms: [pendent sprinkler, upright sprinkler]
  zhSynonyms: [消防花灑頭, 灑水頭]
  mainland: [洒水喷头, 喷淋头]
  definition: A nozzle sealed by a glass bulb that bursts at a set temperature.
  definitionZh: 以玻璃泡封閉，達到指定溫度即爆破灑水的噴嘴。
  related: [sprinkler-system, range-pipe]
- en: sidewall sprinkler
  zh: 側噴式花灑頭
  zhSynonyms: [邊牆式花灑頭]
  mainland: [边墙型喷头]
  definition: A sprinkler head mounted by a wall that throws water to one side.
  definitionZh: 裝於牆邊，向一側灑水的花灑頭。
  related: [sprinkler-head, concealed-sprinkler]
- en: concealed sprinkler
  zh: 隱蔽式花灑頭
  mainland: [隐蔽式喷头]
  definition: A recessed sprinkler head behind a cover plate that drops away when heated.
  definitionZh: 藏於天花內，蓋板受熱即脫落的花灑頭。
  related: [sprinkler-head, sidewall-sprinkler]
- en: fast response sprinkler
  zh: 快速感應型花灑頭
  synonyms: [quick response sprinkler]
  mainland: [快速响应喷头]
  definition: A sprinkler head with a thin bulb that operates earlier in a fire.
  definitionZh: 玻璃泡較幼，能在火警中較早啟動的花灑頭。
  related: [sprinkler-head, open-kitchen]
- en: sprinkler control valve
  zh: 花灑控制閥
  synonyms: [alarm valve, sprinkler control valve set]
  zhSynonyms: [花灑總掣]
  mainland: [湿式报警阀]
  definition: The stop and alarm valve set that feeds a sprinkler installation and signals when water flows.
  definitionZh: 向花灑裝置供水，並在有水流時發出警報的截流及警報閥組。
  related: [water-motor-gong, subsidiary-stop-valve]
- en: sprinkler inlet
  zh: 花灑入水掣
  mainland: [喷淋水泵接合器]
  definition: A street-level connection through which a fire appliance pumps into a sprinkler system.
  definitionZh: 設於地面，供消防車向花灑系統泵水的接口。
  related: [fire-service-inlet, sprinkler-system]
- en: sprinkler tank
  zh: 花灑水缸
  zhSynonyms: [花灑水箱]
  mainland: [喷淋水池]
  definition: A tank that stores water solely for a sprinkler system.
  definitionZh: 專為花灑系統貯水的水缸。
  related: [sprinkler-pump, fire-service-tank]
- en: sprinkler pump
  zh: 花灑泵
  zhSynonyms: [花灑水泵]
  mainland: [喷淋泵]
  definition: A duty or standby pump that starts on a fall in pressure to feed open sprinklers.
  definitionZh: 在壓力下降時啟動，向已開啟花灑供水的主泵或後備泵。
  related: [jockey-pump, sprinkler-tank]
- en: flow switch
  zh: 水流掣
  zhSynonyms: [水流開關]
  mainland: [水流指示器]
  definition: A switch that senses water moving in a pipe and shows which sprinkler zone has operated.
  definitionZh: 感應管內水流，以顯示哪個花灑分區已啟動的開關。
  related: [subsidiary-stop-valve, fire-alarm-control-panel]
- en: subsidiary stop valve
  zh: 輔助截流閥
  synonyms: [zone valve, subsidiary valve]
  mainland: [信号阀]
  definition: A monitored or locked valve that isolates the sprinklers of one floor or zone.
  definitionZh: 用以隔離某一樓層或分區花灑，並受監察或上鎖的閥。
  related: [flow-switch, sprinkler-control-valve]
- en: water motor gong
  zh: 水力警鐘
  synonyms: [water motor alarm, alarm gong]
  mainland: [水力警铃]
  definition: A bell driven by water flowing from the sprinkler alarm valve.
  definitionZh: 由花灑警報閥流出的水推動的警鐘。
  related: [sprinkler-control-valve, alarm-bell]
- en: pre-action sprinkler system
  zh: 預作用花灑系統
  synonyms: [pre-action system]
  mainland: [预作用系统]
  definition: A sprinkler system whose pipes fill only after a detector operates, guarding against accidental discharge.
  definitionZh: 在偵測器動作後才向管道注水的花灑系統，可避免意外灑水。
  related: [dry-pipe-sprinkler-system, fire-detection-system]
- en: dry pipe sprinkler system
  zh: 乾式花灑系統
  zhSynonyms: [乾喉式花灑系統]
  mainland: [干式系统]
  definition: A sprinkler system charged with air until a head opens, used in cold stores.
  definitionZh: 管道平時充氣，花灑頭開啟後才注水的系統，用於冷藏庫。
  related: [pre-action-sprinkler-system, sprinkler-system]
- en: deluge system
  zh: 集水花灑系統
  mainland: [雨淋系统]
  definition: A system of open heads that all discharge together when one valve is released.
  definitionZh: 閥門一經開啟，所有開放式噴頭即同時灑水的系統。
  related: [drencher-system, water-spray-system]
- en: drencher system
  zh: 水簾系統
  synonyms: [drencher, water curtain]
  zhSynonyms: [水幕系統]
  definition: Nozzles that form a curtain of water over an opening or wall to shield it from radiant heat.
  definitionZh: 以噴嘴在開口或牆面形成水簾，阻隔輻射熱的系統。
  related: [refuge-floor, deluge-system]
- en: water mist system
  zh: 水霧系統
  mainland: [细水雾灭火系统]
  definition: A system that controls fire with very fine droplets and little water.
  definitionZh: 以極幼水點及少量用水控制火勢的系統。
  related: [water-spray-system, gas-flooding-system]
- en: water spray system
  zh: 噴水系統
  mainland: [水喷雾灭火系统]
  definition: Fixed nozzles aimed at plant such as transformers or fuel tanks to cool it or put out fire.
  definitionZh: 以固定噴嘴向變壓器或油缸等設備噴水，作冷卻或滅火用途的系統。
  related: [deluge-system, water-mist-system]
- en: foam system
  zh: 泡沫系統
  synonyms: [fixed foam system]
  zhSynonyms: [固定泡沫系統]
  mainland: [泡沫灭火系统]
  definition: An installation that smothers burning liquid under a blanket of foam.
  definitionZh: 以泡沫覆蓋燃燒中液體的滅火裝置。
  related: [foam-extinguisher, dangerous-goods-store]
- en: hazard classification
  zh: 危險級別
  synonyms: [sprinkler hazard class]
  mainland: [火灾危险等级]
  definition: The grading of an occupancy as light, ordinary or high hazard, which sets sprinkler density and water storage.
  definitionZh: 把處所分為輕度、普通或高度危險，以決定花灑的灑水密度及貯水量。
  related: [lpc-rules, sprinkler-system]
- en: LPC Rules
  zh: 英國防損委員會準則
  synonyms: [LPC sprinkler rules, Loss Prevention Council Rules]
  definition: The British sprinkler design rules, incorporating BS EN 12845, that Hong Kong adopts with local modifications.
  definitionZh: 包含BS EN 12845的英國花灑設計準則，香港經本地修訂後採用。
  related: [hazard-classification, fsi-code]
- en: range pipe
  zh: 花灑支管
  synonyms: [sprinkler branch pipe]
  mainland: [配水支管]
  definition: A pipe that feeds a row of sprinkler heads directly or through short drops.
  definitionZh: 直接或經短管向一排花灑頭供水的喉管。
  related: [sprinkler-head, sprinkler-system]
- en: fire hydrant
  zh: 消防栓
  abbreviations: [FH]
  synonyms: [hydrant, hydrant outlet, landing valve]
  site: [消防龍頭]
  mainland: [消火栓, 室内消火栓]
  definition: A valved outlet, usually at a staircase, to which firefighters connect their hose.
  definitionZh: 供消防員接駁消防喉的有閥出水口，通常設於樓梯。
  related: [hose-reel, street-fire-hydrant, wet-riser]
- en: street fire hydrant
  zh: 街道消防栓
  synonyms: [street hydrant, pedestal hydrant]
  site: [街井]
  mainland: [室外消火栓, 市政消火栓]
  definition: A roadside hydrant on a water main; red ones supply fresh water and yellow ones salt water.
  definitionZh: 接駁水管的路旁消防栓，紅色供應淡水，黃色供應鹹水。
  related: [fire-hydrant, fire-appliance]
- en: hose reel
  zh: 消防喉轆
  abbreviations: [HR]
  synonyms: [fire hose reel]
  site: [喉轆]
  mainland: [消防软管卷盘]
  definition: A drum of small-bore hose, permanently connected to water, that occupants can use on a small fire.
  definitionZh: 捲有小口徑膠喉並長期接駁水源的喉轆，供佔用人撲滅小火。
  related: [fire-hydrant, manual-call-point]
- en: fire hydrant and hose reel system
  zh: 消防栓及喉轆系統
  abbreviations: [FH/HR]
  zhSynonyms: [消防栓/喉轆系統]
  mainland: [消火栓系统]
  definition: The tank, pumps, rising mains, inlets, hydrants and hose reels that give water for firefighting on every floor.
  definitionZh: 由水缸、水泵、上水喉管、入水掣、消防栓及喉轆組成，向各層供應滅火用水的系統。
  related: [fire-hydrant, hose-reel, fixed-fire-pump]
- en: improvised hose reel system
  zh: 折衷式喉轆系統
  definition: A simplified hose reel system, with a smaller tank or direct mains feed, accepted in some old buildings with little space.
  definitionZh: 採用較小水缸或由街喉直接供水的簡化喉轆系統，適用於部分空間有限的舊樓。
  related: [hose-reel, fire-safety-buildings-ordinance]
- en: fire service inlet
  zh: 消防入水掣
  synonyms: [FS inlet, breeching inlet]
  mainland: [消防水泵接合器]
  definition: A street-level connection through which a fire appliance pumps water into a building's hydrant system.
  definitionZh: 設於地面，供消防車向大廈消防栓系統泵水的接口。
  related: [wet-riser, intermediate-booster-pump]
- en: fire service tank
  zh: 消防水缸
  synonyms: [FS tank, fire water tank]
  zhSynonyms: [消防水箱]
  mainland: [消防水池]
  definition: A tank that holds water reserved for hydrants and hose reels.
  definitionZh: 貯存消防栓及喉轆專用水的水缸。
  related: [fixed-fire-pump, sprinkler-tank]
- en: fixed fire pump
  zh: 固定消防泵
  synonyms: [fire pump, FS pump]
  zhSynonyms: [消防泵, 消防水泵]
  mainland: [消火栓泵]
  definition: A duty or standby pump that feeds hydrants and hose reels from the fire service tank.
  definitionZh: 由消防水缸向消防栓及喉轆供水的主泵或後備泵。
  related: [fire-service-tank, jockey-pump]
- en: intermediate booster pump
  zh: 中途增壓泵
  abbreviations: [IBP]
  zhSynonyms: [中途泵]
  mainland: [消防接力泵]
  definition: A pump in a tall building that boosts water from the fire service inlet to the upper hydrants.
  definitionZh: 在高層建築物內，把消防入水掣的供水加壓送往高層消防栓的水泵。
  related: [fire-service-inlet, wet-riser]
- en: jockey pump
  zh: 補壓泵
  zhSynonyms: [穩壓泵]
  definition: A small pump that makes up minor pressure losses so that the main fire pumps do not start needlessly.
  definitionZh: 補償輕微壓力損失，避免主消防泵不必要地啟動的小型水泵。
  related: [sprinkler-pump, fixed-fire-pump]
- en: wet riser
  zh: 濕式上水喉管
  synonyms: [wet rising main]
  site: [濕喉]
  mainland: [湿式消防竖管]
  definition: A vertical fire main that is kept full of water.
  definitionZh: 長期注滿水的垂直消防喉管。
  related: [dry-riser, fire-hydrant, riser]
- en: dry riser
  zh: 乾式上水喉管
  synonyms: [dry rising main]
  site: [乾喉]
  mainland: [干式消防竖管]
  definition: A vertical fire main that stays empty until a fire appliance charges it.
  definitionZh: 平時不注水，由消防車在需要時供水的垂直消防喉管。
  related: [wet-riser, fire-service-inlet, riser]
- en: fire hose
  zh: 消防喉
  synonyms: [delivery hose]
  zhSynonyms: [滅火喉]
  site: [救火喉]
  mainland: [消防水带]
  definition: A lay-flat hose that carries water from a hydrant or pump to a nozzle.
  definitionZh: 把水由消防栓或水泵輸送至喉筆的扁平軟喉。
  related: [fire-nozzle, fire-hydrant]
- en: fire nozzle
  zh: 消防噴嘴
  synonyms: [branch, hose nozzle]
  site: [喉筆]
  mainland: [消防水枪]
  definition: The fitting at the end of a hose that shapes the water into a jet or spray.
  definitionZh: 裝於消防喉末端，使水形成水柱或水霧的配件。
  related: [fire-hose, hose-reel]
- en: fire main
  zh: 消防水管
  synonyms: [fire service main, FS pipe]
  zhSynonyms: [消防供水管]
  mainland: [消防给水管]
  definition: A pipe that supplies water only to fire service installations.
  definitionZh: 專為消防裝置供水的喉管。
  related: [fire-service-tank, wet-riser]
- en: gas flooding system
  zh: 氣體滅火系統
  synonyms: [gaseous extinguishing system, total flooding system, FM200 system]
  definition: An installation that fills a closed room with extinguishing gas where water would cause damage.
  definitionZh: 向密閉房間釋放滅火氣體的裝置，用於不宜用水的地方。
  related: [clean-agent, fire-detection-system]
- en: clean agent
  zh: 淨劑
  zhSynonyms: [潔淨滅火劑]
  mainland: [洁净气体灭火剂]
  definition: A non-conducting gaseous extinguishant that leaves no residue.
  definitionZh: 不導電且不留殘餘物的氣體滅火劑。
  related: [gas-flooding-system, fire-extinguisher]
- en: fire extinguisher
  zh: 滅火筒
  abbreviations: [FE]
  synonyms: [portable fire extinguisher, extinguisher]
  zhSynonyms: [滅火器, 手提滅火筒]
  definition: A portable pressurised container of extinguishing agent for a fire in its early stage.
  definitionZh: 盛載加壓滅火劑，用以撲滅初起火警的手提容器。
  related: [carbon-dioxide-extinguisher, dry-powder-extinguisher, water-extinguisher]
- en: carbon dioxide extinguisher
  zh: 二氧化碳滅火筒
  synonyms: [CO2 extinguisher]
  mainland: [二氧化碳灭火器]
  definition: An extinguisher that smothers electrical and flammable liquid fires with gas and leaves no residue.
  definitionZh: 以氣體撲滅電火及易燃液體火警，不留殘餘物的滅火筒。
  related: [fire-extinguisher, dry-powder-extinguisher]
- en: dry powder extinguisher
  zh: 乾粉滅火筒
  synonyms: [dry chemical extinguisher]
  mainland: [干粉灭火器]
  definition: An extinguisher that discharges fine powder and suits most kinds of fire.
  definitionZh: 噴出幼細粉末，適用於大多數火警的滅火筒。
  related: [fire-extinguisher, foam-extinguisher]
- en: water extinguisher
  zh: 水劑滅火筒
  synonyms: [water type extinguisher]
  mainland: [水基型灭火器]
  definition: An extinguisher for burning wood, paper and cloth, unsafe on live equipment or burning oil.
  definitionZh: 用於木材、紙張及布料火警的滅火筒，不可用於帶電設備或油類火警。
  related: [fire-extinguisher, carbon-dioxide-extinguisher]
- en: foam extinguisher
  zh: 泡沫滅火筒
  mainland: [泡沫灭火器]
  definition: An extinguisher that blankets burning liquid with foam, unsafe on live equipment.
  definitionZh: 以泡沫覆蓋燃燒中液體的滅火筒，不可用於帶電設備。
  related: [fire-extinguisher, foam-system]
- en: fire blanket
  zh: 滅火氈
  zhSynonyms: [滅火毯, 防火氈, 滅火氊]
  definition: A sheet of fire resisting fabric laid over a small fire to cut off its air.
  definitionZh: 覆蓋小火以隔絕空氣的耐火布。
  related: [fire-extinguisher, sand-bucket]
- en: sand bucket
  zh: 沙桶
  synonyms: [fire bucket]
  zhSynonyms: [消防沙桶]
  definition: A bucket of dry sand for smothering small fires and soaking up spilt fuel.
  definitionZh: 盛載乾沙，用以覆蓋小火及吸收濺漏燃油的桶。
  related: [fire-blanket, fire-extinguisher]
- en: automatic fixed sprayer unit
  zh: 固定式自動噴灑裝置
  synonyms: [fixed sprayer unit]
  mainland: [悬挂式自动灭火装置]
  definition: A self-contained ceiling-hung extinguisher released by a heat-sensitive bulb, used in small plant rooms and stores.
  definitionZh: 懸於天花，由感熱玻璃泡啟動的獨立滅火裝置，用於小型機房及貯存所。
  related: [dangerous-goods-store, clean-agent]
- en: fire alarm system
  zh: 火警警報系統
  abbreviations: [AFA, MFA]
  synonyms: [fire alarm, automatic fire alarm, manual fire alarm]
  zhSynonyms: [火警鐘系統, 自動火警警報系統, 手動火警警報系統]
  mainland: [火灾自动报警系统]
  definition: Call points, detectors, a panel and sounders that warn occupants of fire.
  definitionZh: 由手動火警掣、偵測器、控制板及警鐘組成，向佔用人示警的系統。
  related: [manual-call-point, fire-alarm-control-panel, direct-link]
- en: fire detection system
  zh: 火警偵測系統
  synonyms: [automatic fire detection]
  mainland: [火灾探测系统]
  definition: Detectors wired to a panel that sense smoke, heat or flame automatically.
  definitionZh: 以接駁控制板的偵測器自動感應煙、熱或火焰的系統。
  related: [smoke-detector, heat-detector]
- en: smoke detector
  zh: 煙霧偵測器
  zhSynonyms: [煙霧感應器, 煙霧探測器]
  site: [煙感]
  mainland: [感烟探测器]
  definition: A detector that responds to smoke particles, usually by the light they scatter.
  definitionZh: 感應煙霧微粒的偵測器，一般利用光線散射原理。
  related: [heat-detector, false-alarm]
- en: heat detector
  zh: 熱力偵測器
  zhSynonyms: [熱力感應器]
  site: [熱感]
  mainland: [感温探测器, 温感]
  definition: A detector that responds to a set temperature or a rapid rise, used where steam or dust would upset a smoke detector.
  definitionZh: 在達到指定溫度或急速升溫時動作的偵測器，用於多蒸汽或塵埃的地方。
  related: [smoke-detector, multi-sensor-detector]
- en: flame detector
  zh: 火焰偵測器
  mainland: [火焰探测器]
  definition: A detector that responds to infrared or ultraviolet radiation from flames.
  definitionZh: 感應火焰所發出紅外線或紫外線的偵測器。
  related: [fire-detection-system, heat-detector]
- en: beam detector
  zh: 光束式煙霧偵測器
  synonyms: [optical beam detector]
  mainland: [线型光束感烟探测器]
  definition: A detector that senses smoke dimming a beam of light across a large or tall space.
  definitionZh: 藉光束被煙霧遮擋而動作的偵測器，用於寬廣或高樓底的空間。
  related: [smoke-detector, aspirating-smoke-detector]
- en: aspirating smoke detector
  zh: 吸氣式煙霧偵測器
  abbreviations: [ASD, VESDA]
  mainland: [吸气式感烟探测器]
  definition: A very sensitive detector that draws air samples through a network of small pipes.
  definitionZh: 經幼管網抽取空氣樣本的高靈敏度煙霧偵測器。
  related: [smoke-detector, gas-flooding-system]
- en: multi-sensor detector
  zh: 多感應偵測器
  mainland: [复合探测器]
  definition: A detector that combines smoke and heat readings to reduce false alarms.
  definitionZh: 綜合煙霧及熱力讀數以減少誤鳴的偵測器。
  related: [smoke-detector, false-alarm]
- en: stand-alone fire detector
  zh: 獨立火警偵測器
  abbreviations: [SFD]
  synonyms: [smoke alarm]
  mainland: [独立式感烟报警器]
  chapter: 95B
  definition: A battery-powered detector with its own sounder that householders can fit themselves.
  definitionZh: 以電池供電並內置警號，住戶可自行安裝的偵測器。
  related: [smoke-detector, fire-extinguisher]
- en: gas detection system
  zh: 氣體偵測系統
  synonyms: [gas leak detection system]
  mainland: [可燃气体探测报警系统]
  definition: Fixed sensors that raise an alarm when flammable or toxic gas builds up.
  definitionZh: 在易燃或有毒氣體積聚時發出警報的固定感應系統。
  related: [fire-detection-system, dangerous-goods-store]
- en: manual call point
  zh: 手動火警掣
  abbreviations: [MCP, BGU]
  synonyms: [break glass unit, breakglass, pull station]
  zhSynonyms: [火警鐘掣, 手動火警鐘掣]
  site: [警鐘掣]
  mainland: [手动火灾报警按钮]
  definition: A red wall unit, operated by breaking or pressing its face, that sounds the fire alarm.
  definitionZh: 打破或按下面板即可啟動火警警報的紅色牆上裝置。
  related: [alarm-bell, hose-reel]
- en: alarm bell
  zh: 火警鐘
  synonyms: [fire bell, fire alarm bell, sounder]
  zhSynonyms: [警鐘, 消防警鐘]
  mainland: [消防警铃]
  definition: An electric bell that gives the audible warning of fire.
  definitionZh: 發出火警聲響警報的電鐘。
  related: [manual-call-point, visual-fire-alarm]
- en: visual fire alarm
  zh: 視像火警警報
  abbreviations: [VFA]
  synonyms: [flashing light alarm]
  zhSynonyms: [火警閃燈]
  mainland: [火灾光警报器]
  definition: A flashing red light that warns people with hearing impairment of fire.
  definitionZh: 以紅色閃燈向聽障人士發出的火警警報。
  related: [alarm-bell, fire-alarm-system]
- en: fire alarm control panel
  zh: 火警警報控制板
  abbreviations: [FACP]
  synonyms: [fire panel, AFA panel, FS panel]
  zhSynonyms: [消防控制板]
  mainland: [火灾报警控制器, 消防主机]
  definition: The panel that monitors detectors and call points, shows the fire's location and operates linked equipment.
  definitionZh: 監察偵測器及火警掣、顯示火警位置並啟動相關設備的控制板。
  related: [repeater-panel, fire-control-centre]
- en: repeater panel
  zh: 複示板
  synonyms: [annunciator panel]
  zhSynonyms: [重複顯示板]
  mainland: [火灾显示盘]
  definition: A secondary display that repeats the main fire panel's indications at another location.
  definitionZh: 在另一位置重複顯示主消防控制板訊息的顯示板。
  related: [fire-alarm-control-panel, remote-indicator]
- en: addressable system
  zh: 可定址系統
  synonyms: [addressable fire alarm system]
  mainland: [总线制报警系统]
  definition: A fire alarm system in which each device has its own address, so that the panel can identify it.
  definitionZh: 每個裝置均有獨立地址，讓控制板能逐一識別的火警警報系統。
  related: [fire-alarm-control-panel, fire-detection-system]
- en: direct link
  zh: 直線電話線路
  synonyms: [direct line, FS direct link]
  zhSynonyms: [消防直線]
  definition: A monitored line that sends a building's fire signal through a service provider to the Fire Services Communications Centre.
  definitionZh: 經服務供應商把大廈火警訊號傳送至消防通訊中心的受監察線路。
  related: [fire-alarm-system, false-alarm]
- en: false alarm
  zh: 警鐘誤鳴
  synonyms: [unwanted alarm]
  zhSynonyms: [誤鳴]
  mainland: [误报警]
  definition: A fire signal when there is no fire, often caused by dust, steam or a fault.
  definitionZh: 在沒有火警時發出的火警訊號，常因塵埃、蒸汽或故障引起。
  related: [smoke-detector, direct-link]
- en: audio/visual advisory system
  zh: 聲響及視像警報系統
  abbreviations: [AVAS]
  zhSynonyms: [聲響/視象警報系統]
  mainland: [消防应急广播及疏散指示系统]
  definition: Recorded messages and flashing signs that direct people in large public premises to the exits.
  definitionZh: 以錄音廣播及閃動指示引導大型公眾場所內的人前往出口的系統。
  related: [public-address-system, directional-sign]
- en: remote indicator
  zh: 遙距指示燈
  synonyms: [remote indicating lamp]
  mainland: [门灯]
  definition: A lamp that shows that a detector hidden in a ceiling void or locked room has operated.
  definitionZh: 顯示藏於天花內或上鎖房間內的偵測器已動作的指示燈。
  related: [smoke-detector, repeater-panel]
- en: smoke extraction system
  zh: 排煙系統
  abbreviations: [SES]
  synonyms: [smoke control system, smoke exhaust]
  zhSynonyms: [煙霧控制系統]
  site: [抽煙系統]
  definition: A system that removes smoke from a fire so that escape and firefighting remain possible.
  definitionZh: 排走火警煙霧，以便逃生及滅火的系統。
  related: [static-smoke-extraction-system, dynamic-smoke-extraction-system]
- en: static smoke extraction system
  zh: 靜態式排煙系統
  synonyms: [natural smoke ventilation]
  mainland: [自然排烟系统]
  definition: Smoke barriers and vents that let hot smoke escape by its own buoyancy.
  definitionZh: 利用隔煙屏障及排煙口，讓熱煙靠本身浮力排出的系統。
  related: [smoke-vent, smoke-reservoir]
- en: dynamic smoke extraction system
  zh: 機械式排煙系統
  synonyms: [mechanical smoke extraction]
  mainland: [机械排烟系统]
  definition: Fans and fire resisting ducts that extract smoke while replacement air is let in.
  definitionZh: 以風機及耐火風管抽走煙霧，同時補入空氣的系統。
  related: [smoke-damper, make-up-air]
- en: staircase pressurisation
  zh: 樓梯增壓
  abbreviations: [SPS]
  synonyms: [staircase pressurization, pressurization of staircase]
  zhSynonyms: [樓梯增壓系統]
  mainland: [楼梯间加压送风, 正压送风]
  definition: Blowing air into a stair so that its higher pressure keeps smoke out.
  definitionZh: 向樓梯送風，以較高氣壓阻止煙霧進入。
  related: [required-staircase, stack-effect]
- en: smoke curtain
  zh: 隔煙幕
  synonyms: [smoke barrier]
  zhSynonyms: [防煙幕, 隔煙屏障]
  mainland: [挡烟垂壁]
  definition: A fixed or drop-down screen below a ceiling that contains or channels smoke.
  definitionZh: 設於天花下，用以阻擋或引導煙霧的固定或下降式屏幕。
  related: [smoke-reservoir, smoke-extraction-system]
- en: smoke reservoir
  zh: 儲煙區
  zhSynonyms: [集煙區]
  mainland: [储烟仓]
  definition: The space under a ceiling, bounded by barriers, where smoke gathers to be extracted.
  definitionZh: 天花下以屏障圍成，供煙霧積聚後排走的空間。
  related: [smoke-curtain, smoke-vent]
- en: smoke vent
  zh: 排煙口
  synonyms: [smoke outlet]
  zhSynonyms: [排煙窗]
  definition: An opening, such as a breakable basement panel or automatic window, that lets smoke out.
  definitionZh: 讓煙霧排出的開口，例如地庫的可擊破蓋板或自動開啟窗。
  related: [static-smoke-extraction-system, smoke-reservoir]
- en: hot smoke test
  zh: 熱煙測試
  abbreviations: [HST]
  mainland: [热烟试验]
  definition: A test with a controlled fire and tracer smoke that shows how a smoke extraction system performs.
  definitionZh: 以受控火源及示蹤煙霧驗證排煙系統效能的測試。
  related: [smoke-extraction-system, fire-services-inspection]
- en: ventilation/air conditioning control system
  zh: 通風及空氣調節控制系統
  synonyms: [VAC control system, VAC trip]
  definition: Controls that stop fans on a fire signal so that ducts do not spread smoke.
  definitionZh: 收到火警訊號時停止風機，避免煙霧經風管擴散的控制系統。
  related: [ventilating-system, smoke-detector]
- en: stack effect
  zh: 煙囪效應
  synonyms: [chimney effect]
  definition: Vertical air movement in a shaft or tall building caused by temperature difference, which can carry smoke and flame.
  definitionZh: 溫差在豎井或高樓內引起的垂直氣流，可帶動煙霧及火焰蔓延。
  related: [staircase-pressurisation, smoke-extraction-system]
- en: fire
  zh: 火警
  zhSynonyms: [火災]
  site: [火燭]
  definition: Uncontrolled burning that threatens people or property.
  definitionZh: 失控並危及人命或財產的燃燒。
  related: [fire-safety, fire-hazard, firefighting]
- en: firefighting
  zh: 滅火
  site: [救火]
  definition: The work of controlling and putting out a fire.
  definitionZh: 控制及撲滅火警的工作。
  related: [firefighter, fire-extinguisher]
- en: firefighter
  zh: 消防員
  synonyms: [fireman]
  zhSynonyms: [消防人員]
  definition: A member of the Fire Services Department who fights fires and carries out rescues.
  definitionZh: 消防處負責滅火及救援的人員。
  related: [fire-services-department, fire-appliance]
- en: ignition source
  zh: 火源
  synonyms: [source of ignition]
  zhSynonyms: [火種, 燃點源]
  mainland: [点火源]
  definition: A flame, spark or hot surface that can start a fire.
  definitionZh: 可引起火警的火焰、火花或高溫表面。
  related: [hot-work, combustible-material]
- en: fire spread
  zh: 火勢蔓延
  synonyms: [spread of fire]
  mainland: [火灾蔓延]
  definition: The movement of a fire from where it started to other rooms, floors or buildings.
  definitionZh: 火勢由起火處擴散至其他房間、樓層或建築物。
  related: [fire-compartment, surface-spread-of-flame]
- en: Fire Services Ordinance
  zh: 消防條例
  synonyms: [Cap. 95]
  definition: The law that constitutes the Fire Services Department and provides for abating fire hazards and regulating installation contractors.
  definitionZh: 訂明消防處的組織及權力，並就消除火警危險及規管消防裝置承辦商作出規定的法例。
  related: [fire-services-department, fire-hazard-abatement-notice]
- en: Dangerous Goods Ordinance
  zh: 危險品條例
  abbreviations: [DGO]
  synonyms: [Cap. 295]
  definition: The law that classifies dangerous goods and licenses their manufacture, storage, conveyance and use.
  definitionZh: 把危險品分類，並以發牌規管其製造、貯存、運送及使用的法例。
  related: [dangerous-goods, dangerous-goods-store]
- en: fire hazard order
  zh: 火警危險令
  chapter: 95F
  definition: A magistrate's order to abate a fire hazard or prevent it from recurring.
  definitionZh: 裁判官飭令消除火警危險或防止其再次出現的命令。
  related: [fire-hazard, fire-hazard-abatement-notice]
- en: prohibition order
  zh: 禁止令
  chapter: "572"
  definition: A court order that bars the occupation or a specified use of premises because of fire risk.
  definitionZh: 法院因火警風險而禁止佔用處所，或禁止把處所作指明用途的命令。
  related: [fire-safety-compliance-order, fire-safety-direction]
- en: fire safety improvement works
  zh: 消防安全改善工程
  chapter: "572"
  definition: Works that upgrade the fire service installations and construction of an older building to meet a fire safety direction.
  definitionZh: 為遵從消防安全指示而提升舊式建築物消防裝置及消防安全建造的工程。
  related: [fire-safety-direction, fire-safety-improvement-works-subsidy-scheme]
- en: fire pump room
  zh: 消防泵房
  synonyms: [FS pump room]
  mainland: [消防水泵房]
  definition: A fire-separated plant room that houses fire pumps and their control panels.
  definitionZh: 安放消防泵及其控制箱，設有防火分隔的機房。
  related: [fixed-fire-pump, sprinkler-pump]
- en: pressure switch
  zh: 壓力開關
  site: [壓力掣]
  definition: A switch that operates at a set pressure, for example to start a sprinkler pump when the pressure falls.
  definitionZh: 在設定壓力下動作的開關，例如在壓力下降時啟動花灑泵。
  related: [sprinkler-pump, flow-switch]
- en: fire curtain
  zh: 防火幕
  synonyms: [safety curtain]
  zhSynonyms: [防火簾]
  definition: A fire resisting screen that drops on an alarm to close an opening, such as that of a theatre stage.
  definitionZh: 火警時降下以封閉開口的耐火屏幕，例如用於劇院舞台口。
  related: [fire-shutter, smoke-curtain]
- en: smoke
  zh: 煙霧
  definition: The hot gases and particles from a fire, which cause most fire deaths.
  definitionZh: 火警產生的熱氣體及微粒，是火警致命的主因。
  related: [smoke-detector, smoke-extraction-system]
- en: alarm
  zh: 警報
  zhSynonyms: [警報器, 警鐘]
  definition: A bell, sounder or light that warns people of fire or another danger.
  definitionZh: 就火警或其他危險向人示警的鐘、響號或燈號。
  related: [fire-alarm-system, detector]
- en: fire protection
  zh: 防火
  zhSynonyms: [消防保護]
  definition: Construction and equipment that limit the spread of fire and the harm it does.
  definitionZh: 限制火勢蔓延及其損害的建造方式及設備。
  related: [fire-resistance-rating, fire-service-installation, sprinkler-system]
- en: smoke extraction
  zh: 排煙
  definition: Drawing smoke out of a building in a fire, to keep escape routes usable.
  definitionZh: 火警時把煙霧排出建築物，使逃生路線保持可用。
  related: [smoke-extraction-system, smoke, ventilation]
