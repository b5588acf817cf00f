- en: building information modelling
  zh: 建築信息模擬
  abbreviations: [BIM]
  synonyms: [building information modeling]
  zhSynonyms: [建築資訊模型, 建築資訊模擬]
  mainland: [建筑信息模型]
  definition: The process of creating and managing a built asset's information in shared, data-rich 3D models.
  definitionZh: 以附帶數據的共用三維模型，建立及管理建築資產資料的過程。
  related: [bim-model, common-data-environment, bim-execution-plan]
- en: BIM model
  zh: 建築信息模型
  synonyms: [building information model, 3D model, information model]
  zhSynonyms: [BIM模型, 三維模型, 立體模型]
  definition: A digital model whose objects hold both geometry and data.
  definitionZh: 構件同時載有幾何形狀及數據的數碼模型。
  related: [bim-object, federated-model]
- en: BIM execution plan
  zh: 建築信息模擬執行計劃
  abbreviations: [BEP, BXP]
  synonyms: [BIM project execution plan]
  zhSynonyms: [BIM執行計劃]
  mainland: [BIM实施方案]
  definition: The delivery team's plan of the roles, standards and software for meeting the information requirements.
  definitionZh: 交付團隊為符合信息要求而訂明分工、標準及軟件的計劃。
  related: [exchange-information-requirements, bim-manager]
- en: BIM manager
  zh: 建築信息模擬經理
  abbreviations: [CCBM]
  zhSynonyms: [BIM經理]
  definition: The person who leads a project's or firm's BIM strategy and standards. One certified by the Construction Industry Council is a CCBM.
  definitionZh: 領導項目或公司建築信息模擬策略及標準的人；獲建造業議會認可者簡稱CCBM。
  related: [bim-coordinator, bim-execution-plan]
- en: BIM coordinator
  zh: 建築信息模擬協調員
  abbreviations: [CCBC]
  zhSynonyms: [BIM協調員]
  definition: The person who checks a discipline's models and coordinates them with the others. One certified by the Construction Industry Council is a CCBC.
  definitionZh: 檢查所屬專業的模型並與其他專業協調的人；獲建造業議會認可者簡稱CCBC。
  related: [bim-manager, clash-detection]
- en: BIM modeller
  zh: 建築信息模擬建模員
  synonyms: [BIM modeler, BIM technician]
  zhSynonyms: [BIM建模員, BIM繪圖員]
  definition: A technician who builds and updates models.
  definitionZh: 建立及更新模型的技術員。
  related: [design-authoring, draughtsman]
- en: BIM use
  zh: 建築信息模擬用途
  zhSynonyms: [BIM用途]
  mainland: [BIM应用点]
  definition: A defined purpose for which models are used, such as design review or cost estimation.
  definitionZh: 使用模型的特定目的，例如設計審查或成本估算。
  related: [design-review, bim-execution-plan]
- en: BIM audit
  zh: 建築信息模擬審核
  synonyms: [model audit]
  zhSynonyms: [模型審核]
  definition: A check that models comply with the project's standards and information requirements.
  definitionZh: 查核模型是否符合項目標準及信息要求。
  related: [bim-manager, naming-convention]
- en: CIC BIM Standards
  zh: 建造業議會建築信息模擬標準
  zhSynonyms: [議會BIM標準]
  definition: The Construction Industry Council's standards for specifying and delivering BIM in Hong Kong.
  definitionZh: 建造業議會就在香港訂明及實施建築信息模擬而發布的標準。
  related: [iso-19650, construction-industry-council]
- en: ISO 19650
  zh: ISO 19650 信息管理標準
  definition: The international series of standards for managing information over a built asset's life using BIM.
  definitionZh: 運用建築信息模擬管理建築資產全生命周期信息的國際標準系列。
  related: [common-data-environment, appointing-party]
- en: common data environment
  zh: 共用數據環境
  abbreviations: [CDE]
  zhSynonyms: [通用數據環境, 綜合數碼共用平台]
  mainland: [公共数据环境]
  definition: The agreed platform and workflow through which a project's information is stored, shared and approved.
  definitionZh: 項目各方協定用以儲存、分享及審批信息的平台和流程。
  related: [information-container, status-code, iso-19650]
- en: exchange information requirements
  zh: 信息交換要求
  abbreviations: [EIR]
  synonyms: [employer's information requirements]
  zhSynonyms: [僱主信息要求]
  definition: The statement of what information an appointed party must deliver, when and in what form.
  definitionZh: 訂明受委任方須於何時、以何種形式交付哪些信息的文件。
  related: [bim-execution-plan, appointing-party]
- en: organisational information requirements
  zh: 機構信息要求
  abbreviations: [OIR]
  mainland: [组织信息需求]
  definition: The information that an organisation needs to meet its strategic objectives.
  definitionZh: 機構為達成策略目標所需的信息。
  related: [asset-information-requirements, project-information-requirements]
- en: asset information requirements
  zh: 資產信息要求
  abbreviations: [AIR]
  mainland: [资产信息需求]
  definition: The information that an owner needs to operate and maintain an asset.
  definitionZh: 擁有人營運及保養資產所需的信息。
  related: [asset-information-model, organisational-information-requirements]
- en: project information requirements
  zh: 項目信息要求
  abbreviations: [PIR]
  mainland: [项目信息需求]
  definition: The information that a client needs at a project's key decision points.
  definitionZh: 委託人在項目各主要決策點所需的信息。
  related: [exchange-information-requirements, project-information-model]
- en: project information model
  zh: 項目信息模型
  abbreviations: [PIM]
  definition: The models, data and documents developed during design and construction.
  definitionZh: 在設計及施工期間建立的模型、數據及文件。
  related: [asset-information-model, federated-model]
- en: asset information model
  zh: 資產信息模型
  abbreviations: [AIM]
  definition: The models, data and documents maintained to operate a completed asset.
  definitionZh: 為營運已落成資產而持續更新的模型、數據及文件。
  related: [project-information-model, asset-management]
- en: master information delivery plan
  zh: 總體信息交付計劃
  abbreviations: [MIDP]
  definition: The combined schedule of every task team's information deliverables.
  definitionZh: 綜合各任務團隊信息交付成果的時間表。
  related: [task-information-delivery-plan, lead-appointed-party]
- en: task information delivery plan
  zh: 任務信息交付計劃
  abbreviations: [TIDP]
  definition: One task team's list of information deliverables with their authors and dates.
  definitionZh: 個別任務團隊的信息交付清單，列明負責人及日期。
  related: [master-information-delivery-plan, task-team]
- en: responsibility matrix
  zh: 責任矩陣
  synonyms: [RACI matrix]
  zhSynonyms: [責任分工表]
  definition: A table showing who is responsible for each task or model element.
  definitionZh: 顯示各項任務或模型構件由誰負責的表。
  related: [bim-execution-plan, task-team]
- en: appointing party
  zh: 委任方
  mainland: [委托方]
  definition: The ISO 19650 term for the party that commissions and receives information, usually the client.
  definitionZh: ISO 19650中委託並接收信息的一方，通常為項目委託人。
  related: [lead-appointed-party, exchange-information-requirements]
- en: lead appointed party
  zh: 主要受委任方
  mainland: [牵头受托方]
  definition: The party appointed directly by the client that coordinates a delivery team's information.
  definitionZh: 由委託人直接委任、統籌交付團隊信息的一方。
  related: [appointing-party, task-team]
- en: task team
  zh: 任務團隊
  definition: A group responsible for producing one package of information.
  definitionZh: 負責製作某一部分信息的小組。
  related: [lead-appointed-party, task-information-delivery-plan]
- en: information container
  zh: 信息容器
  definition: A named, version-controlled unit of information such as a model, drawing or schedule.
  definitionZh: 有名稱並受版本控制的信息單位，例如模型、圖則或明細表。
  related: [common-data-environment, naming-convention]
- en: work in progress
  zh: 進行中工作
  abbreviations: [WIP]
  definition: The state of information that its authors are still developing and have not shared.
  definitionZh: 信息仍由製作團隊編製、尚未分享的狀態。
  related: [status-code, common-data-environment]
- en: status code
  zh: 狀態代碼
  synonyms: [suitability code]
  definition: A code stating what an information container may be used for.
  definitionZh: 表明信息容器可作何種用途的代碼。
  related: [information-container, work-in-progress]
- en: naming convention
  zh: 命名規則
  synonyms: [file naming convention]
  definition: The agreed pattern of fields and codes for naming files and objects.
  definitionZh: 為檔案及構件命名而協定的欄位和代碼格式。
  related: [information-container, bim-audit]
- en: level of development
  zh: 模型發展程度
  abbreviations: [LOD]
  synonyms: [level of detail]
  zhSynonyms: [模型精細度]
  mainland: [模型深度]
  definition: A scale, commonly from 100 to 500, of how complete and reliable a model element is.
  definitionZh: 表示模型構件完整及可靠程度的等級，一般由100至500。
  related: [level-of-graphics, level-of-information]
- en: level of information need
  zh: 信息需求程度
  abbreviations: [LOIN]
  definition: The extent of geometry, data and documentation required for a stated purpose.
  definitionZh: 為指定目的所需的幾何、數據及文件的詳盡程度。
  related: [level-of-development, exchange-information-requirements]
- en: level of graphics
  zh: 圖形精細度
  abbreviations: [LOD-G]
  mainland: [几何表达精度]
  definition: The degree of geometric detail in a model element.
  definitionZh: 模型構件幾何形狀的細緻程度。
  related: [level-of-information, level-of-development]
- en: level of information
  zh: 信息詳細程度
  abbreviations: [LOD-I, LOI]
  mainland: [信息深度]
  definition: The amount of non-graphical data attached to a model element.
  definitionZh: 模型構件所附非圖形數據的詳盡程度。
  related: [level-of-graphics, attribute]
- en: federated model
  zh: 整合模型
  synonyms: [combined model, model federation]
  zhSynonyms: [聯合模型]
  mainland: [合模]
  definition: Separate discipline models viewed together while each remains its author's own.
  definitionZh: 把各專業的獨立模型合併檢視，而各模型仍由其作者負責。
  related: [clash-detection, linked-model]
- en: design model
  zh: 設計模型
  synonyms: [design intent model]
  definition: A model by the designers that expresses the design before fabrication details are added.
  definitionZh: 設計人員製作、表達設計意圖而未加入製造細節的模型。
  related: [as-built-model, design-authoring]
- en: as-built model
  zh: 竣工模型
  synonyms: [as-built BIM model, record model]
  definition: A model updated and verified to match what was built.
  definitionZh: 經更新及核實、與實際建成情況一致的模型。
  related: [as-built-drawing, asset-information-model]
- en: clash detection
  zh: 碰撞檢測
  synonyms: [clash analysis, clash check]
  zhSynonyms: [衝突分析, 碰撞分析]
  mainland: [碰撞检查]
  definition: A software check for elements that conflict in space.
  definitionZh: 以軟件找出在空間上互相衝突的構件。
  related: [hard-clash, soft-clash, clash-report]
- en: hard clash
  zh: 硬碰撞
  synonyms: [clash]
  site: [撞位]
  definition: Two elements occupying the same space, such as a duct through a beam.
  definitionZh: 兩個構件佔用同一空間，例如風槽穿過橫樑。
  related: [soft-clash, clash-detection]
- en: soft clash
  zh: 軟碰撞
  synonyms: [clearance clash]
  zhSynonyms: [間隙碰撞]
  definition: An element intruding on the clearance that another needs for access or operation.
  definitionZh: 構件侵佔另一構件維修或操作所需的淨空。
  related: [hard-clash, clash-detection]
- en: clash report
  zh: 碰撞報告
  zhSynonyms: [衝突報告]
  definition: A list of detected clashes with their locations, owners and status.
  definitionZh: 列出所發現碰撞的位置、負責方及處理狀況的報告。
  related: [clash-detection, bim-collaboration-format]
- en: design authoring
  zh: 設計建模
  synonyms: [model authoring, modelling]
  zhSynonyms: [建模]
  definition: Developing a design directly as a model in BIM software.
  definitionZh: 在建築信息模擬軟件中直接以模型進行設計。
  related: [design-model, bim-modeller]
- en: design review
  zh: 設計審查
  zhSynonyms: [設計檢討]
  mainland: [设计评审]
  definition: Examination of a design or model by stakeholders to confirm that it meets their needs.
  definitionZh: 持份者審視設計或模型，確認其符合需要。
  related: [walkthrough, bim-use]
- en: 3D coordination
  zh: 三維協調
  synonyms: [spatial coordination, BIM coordination]
  zhSynonyms: [空間協調]
  mainland: [管线综合]
  definition: Using combined models to fit structure, architecture and services together before construction.
  definitionZh: 施工前利用整合模型協調結構、建築及屋宇裝備的位置。
  related: [federated-model, clash-detection]
- en: 4D modelling
  zh: 四維模擬
  synonyms: [4D BIM, phase planning, construction simulation]
  zhSynonyms: [施工模擬]
  mainland: [进度模拟]
  definition: Linking model elements to the programme to simulate the construction sequence.
  definitionZh: 把模型構件連結至進度計劃，以模擬施工次序。
  related: [5d-modelling, planning-engineer]
- en: 5D modelling
  zh: 五維模擬
  synonyms: [5D BIM]
  zhSynonyms: [成本模擬]
  definition: Linking model quantities to cost data for estimating and cash flow forecasts.
  definitionZh: 把模型工程量連結至成本數據，以作估算及現金流預測。
  related: [4d-modelling, bim-use]
- en: existing conditions modelling
  zh: 現況建模
  zhSynonyms: [現況模擬]
  definition: Modelling a site or building as it stands from survey data.
  definitionZh: 根據測量數據為工地或建築物的現況建立模型。
  related: [scan-to-bim, as-built-model]
- en: drawing generation
  zh: 圖則製作
  synonyms: [drawing production]
  site: [出圖]
  mainland: [模型出图]
  definition: Producing plans, sections and schedules directly from a model.
  definitionZh: 直接從模型產生平面圖、剖面圖及明細表。
  related: [drawing, design-authoring]
- en: BIM object
  zh: 建築信息模擬組件
  synonyms: [family, Revit family, model element]
  zhSynonyms: [BIM組件, 模型構件]
  mainland: [族, 构件]
  definition: A reusable digital component, such as a door or pump, with geometry and properties.
  definitionZh: 載有幾何形狀及屬性、可重複使用的數碼構件，例如門或水泵。
  related: [attribute, parametric-modelling]
- en: parametric modelling
  zh: 參數化建模
  synonyms: [parametric design]
  zhSynonyms: [參數化設計]
  definition: Modelling in which rules and values drive the geometry so that changes propagate.
  definitionZh: 以規則及參數控制幾何形狀、使改動自動連帶更新的建模方法。
  related: [bim-object, generative-design]
- en: shared parameter
  zh: 共用參數
  mainland: [共享参数]
  definition: A property defined once so that several models and objects can use and schedule it.
  definitionZh: 只須定義一次，便可供多個模型及組件使用和列表的屬性。
  related: [attribute, bim-object]
- en: attribute
  zh: 屬性
  synonyms: [object property, non-graphical information]
  definition: An item of data attached to a model element, such as its material or asset code.
  definitionZh: 附於模型構件的一項數據，例如物料或資產編號。
  related: [level-of-information, shared-parameter]
- en: shared coordinates
  zh: 共用坐標
  zhSynonyms: [共用座標]
  mainland: [共享坐标]
  definition: A common coordinate system that makes separate models line up.
  definitionZh: 使各獨立模型準確對位的共同坐標系統。
  related: [project-base-point, linked-model]
- en: project base point
  zh: 項目基點
  synonyms: [project origin]
  definition: The origin from which positions in a model are measured.
  definitionZh: 模型內量度位置所依據的原點。
  related: [shared-coordinates, grid-line]
- en: central model
  zh: 中央模型
  synonyms: [central file]
  mainland: [中心文件]
  definition: The master file with which team members synchronise their local copies.
  definitionZh: 團隊成員把各自的本機副本與之同步的主檔案。
  related: [workset, linked-model]
- en: workset
  zh: 工作集
  definition: A named group of elements used to divide editing and control loading in a shared model.
  definitionZh: 共用模型中用以分工編輯及控制載入的構件組別。
  related: [central-model, bim-modeller]
- en: linked model
  zh: 連結模型
  mainland: [链接模型]
  definition: A model displayed inside another for reference without being merged into it.
  definitionZh: 在另一模型中顯示以供參照、而不與之合併的模型。
  related: [federated-model, external-reference]
- en: openBIM
  zh: 開放式建築信息模擬
  zhSynonyms: [開放式BIM]
  definition: Collaboration based on vendor-neutral standards and file formats.
  definitionZh: 以不受個別軟件商限制的標準及檔案格式進行協作。
  related: [industry-foundation-classes, interoperability]
- en: Industry Foundation Classes
  zh: 工業基礎類別
  abbreviations: [IFC]
  mainland: [工业基础类]
  definition: The open data schema for exchanging models between software products.
  definitionZh: 供不同軟件交換模型的開放數據結構。
  related: [openbim, native-file]
- en: BIM Collaboration Format
  zh: 建築信息模擬協作格式
  abbreviations: [BCF]
  zhSynonyms: [BIM協作格式]
  definition: An open format for exchanging comments and issues tied to model views.
  definitionZh: 用以交換與模型視圖相連的意見及問題的開放格式。
  related: [clash-report, openbim]
- en: COBie
  zh: 施工營運建築信息交換
  synonyms: [Construction Operations Building Information Exchange]
  mainland: [施工运营建筑信息交换]
  definition: A structured format for handing over space and equipment data to facility managers.
  definitionZh: 向設施管理人員移交空間及設備數據的結構化格式。
  related: [asset-information-model, facility-management]
- en: Information Delivery Specification
  zh: 信息交付規範
  abbreviations: [IDS]
  definition: An open, machine-readable way to state data requirements and check IFC models against them.
  definitionZh: 以機器可讀的開放格式訂明數據要求，並據以檢查IFC模型。
  related: [industry-foundation-classes, automated-compliance-checking]
- en: OmniClass
  zh: OmniClass 分類系統
  definition: A North American classification system used to code model elements.
  definitionZh: 源自北美、用以為模型構件編碼的分類系統。
  related: [bim-object, naming-convention]
- en: native file
  zh: 原生檔案
  synonyms: [native format]
  mainland: [源文件]
  definition: A file in the authoring software's own editable format.
  definitionZh: 採用建模軟件本身可編輯格式的檔案。
  related: [industry-foundation-classes, interoperability]
- en: interoperability
  zh: 互通性
  mainland: [互操作性]
  definition: The ability of different software to exchange and use data without loss.
  definitionZh: 不同軟件交換及使用數據而不致遺失內容的能力。
  related: [openbim, native-file]
- en: model viewer
  zh: 模型檢視器
  synonyms: [BIM viewer]
  mainland: [模型浏览器]
  definition: Software for navigating, measuring and marking up a model without editing it.
  definitionZh: 供瀏覽、量度及標註模型而不作編輯的軟件。
  related: [walkthrough, federated-model]
- en: automated compliance checking
  zh: 自動合規檢查
  synonyms: [automated code checking, rule checking]
  mainland: [智能审图]
  definition: Using software rules to test a model against regulations or standards.
  definitionZh: 以軟件規則檢查模型是否符合規例或標準。
  related: [bim-audit, information-delivery-specification]
- en: scan-to-BIM
  zh: 掃描建模
  mainland: [点云建模, 逆向建模]
  definition: Building a model from a laser-scanned point cloud.
  definitionZh: 根據激光掃描所得的點雲建立模型。
  related: [existing-conditions-modelling, as-built-model]
- en: computer-aided design
  zh: 電腦輔助設計
  abbreviations: [CAD, CADD]
  synonyms: [computer-aided drafting]
  zhSynonyms: [電腦輔助繪圖]
  mainland: [计算机辅助设计]
  definition: The use of software to produce drawings and geometry.
  definitionZh: 利用軟件製作圖則及幾何圖形。
  related: [layer, external-reference, draughtsman]
- en: layer
  zh: 圖層
  synonyms: [CAD layer]
  definition: A named group of drawing objects that can be shown, hidden or styled together.
  definitionZh: 可一併顯示、隱藏或設定樣式的一組圖形物件。
  related: [computer-aided-design, naming-convention]
- en: external reference
  zh: 外部參考
  abbreviations: [xref]
  mainland: [外部参照]
  definition: A drawing file attached to another so that updates to it appear automatically.
  definitionZh: 附加於另一圖檔、更新後會自動反映的圖檔。
  related: [computer-aided-design, linked-model]
- en: walkthrough
  zh: 虛擬漫遊
  synonyms: [fly-through]
  zhSynonyms: [漫遊動畫]
  definition: A moving view through a model, as though walking in the building.
  definitionZh: 模擬在建築物內行走的模型動態影像。
  related: [virtual-reality, design-review]
- en: generative design
  zh: 衍生式設計
  zhSynonyms: [生成式設計]
  definition: Using algorithms to generate and rank many design options against set goals.
  definitionZh: 以演算法按既定目標產生及評比大量設計方案。
  related: [parametric-modelling, artificial-intelligence]
- en: digital twin
  zh: 數碼分身
  zhSynonyms: [數碼孿生, 數字孿生]
  definition: A digital counterpart of an asset kept current with data from the real one.
  definitionZh: 以實體資產的數據持續更新的數碼對應模型。
  related: [internet-of-things, asset-information-model]
- en: asset management
  zh: 資產管理
  abbreviations: [AM, BIM-AM]
  definition: Planning the operation, upkeep and renewal of assets over their life.
  definitionZh: 就資產整個生命周期的營運、保養及更新作出規劃。
  related: [asset-information-model, facility-management]
- en: facility management
  zh: 設施管理
  abbreviations: [FM]
  synonyms: [facilities management]
  mainland: [运维管理]
  definition: The daily running of a building and its services for its users.
  definitionZh: 為使用者管理建築物及其設備的日常運作。
  related: [asset-management, cobie]
- en: Digital Works Supervision System
  zh: 數碼工程監督系統
  abbreviations: [DWSS]
  definition: A web and mobile system for site inspection forms and records on public works contracts.
  definitionZh: 工務工程合約中以網頁及流動裝置處理工地檢查表格和紀錄的系統。
  related: [request-for-inspection, site-diary]
- en: Internet of Things
  zh: 物聯網
  abbreviations: [IoT]
  definition: Networked sensors and devices that report conditions automatically.
  definitionZh: 透過網絡自動回報狀況的感應器及裝置。
  related: [digital-twin, radio-frequency-identification]
- en: radio-frequency identification
  zh: 無線射頻識別
  abbreviations: [RFID]
  zhSynonyms: [射頻識別]
  definition: Tags read by radio that identify and track components, equipment or people.
  definitionZh: 以無線電讀取標籤，識別及追蹤構件、設備或人員的技術。
  related: [qr-code, internet-of-things]
- en: QR code
  zh: 二維碼
  synonyms: [quick response code]
  zhSynonyms: [QR碼]
  definition: A square barcode scanned to retrieve the records of a component or location.
  definitionZh: 掃描後可讀取構件或位置紀錄的方形條碼。
  related: [radio-frequency-identification, asset-management]
- en: virtual reality
  zh: 虛擬實境
  abbreviations: [VR]
  mainland: [虚拟现实]
  definition: An immersive computer-generated environment used for design review and safety training.
  definitionZh: 電腦生成的沉浸式環境，用於設計審查及安全訓練。
  related: [augmented-reality, walkthrough]
- en: augmented reality
  zh: 擴增實境
  abbreviations: [AR]
  mainland: [增强现实]
  definition: Overlaying model information on a live view of the site.
  definitionZh: 把模型信息疊加於工地實時影像的技術。
  related: [virtual-reality, bim-model]
- en: artificial intelligence
  zh: 人工智能
  abbreviations: [AI]
  zhSynonyms: [人工智慧]
  definition: Software that learns from data, used for tasks such as spotting hazards or defects in images.
  definitionZh: 從數據學習的軟件，可用於從影像辨識危險或缺陷等工作。
  related: [construction-robot, generative-design]
- en: construction robot
  zh: 建築機械人
  synonyms: [construction robotics]
  zhSynonyms: [建造機械人]
  mainland: [建筑机器人]
  definition: A programmable machine that performs site tasks such as painting, drilling or welding.
  definitionZh: 可編程執行髹漆、鑽孔或焊接等工地工作的機械。
  related: [artificial-intelligence, 3d-printing]
- en: 3D printing
  zh: 三維打印
  synonyms: [additive manufacturing]
  zhSynonyms: [3D打印, 立體打印]
  mainland: [增材制造]
  definition: Making an object layer by layer from a digital model.
  definitionZh: 根據數碼模型逐層製造物件。
  related: [construction-robot, prototype]
- en: Construction 2.0
  zh: 建造業2.0
  definition: The government's industry reform agenda of innovation, professionalisation and revitalisation.
  definitionZh: 政府以創新、專業化及年青化推動建造業改革的方針。
  related: [development-bureau, construction-innovation-and-technology-fund]
- en: Construction Innovation and Technology Fund
  zh: 建造業創新及科技基金
  abbreviations: [CITF]
  definition: A government fund administered by the Construction Industry Council that subsidises new technology and related training.
  definitionZh: 由建造業議會管理的政府基金，資助業界採用新科技及接受相關培訓。
  related: [construction-2-0, construction-industry-council]
- en: lean construction
  zh: 精益建造
  definition: Managing work to keep it flowing and remove waiting, rework and other waste.
  definitionZh: 使工序暢順並消除等候、重做等浪費的管理方法。
  related: [just-in-time-delivery, rework]
- en: buildability
  zh: 可建造性
  synonyms: [constructability]
  zhSynonyms: [易建性]
  mainland: [可施工性]
  definition: How easily, safely and economically a design can be built.
  definitionZh: 設計可以簡便、安全及經濟地建成的程度。
  related: [design-for-manufacture-and-assembly, standardisation]
- en: Building Technology Research Institute
  zh: 建築科技研究院
  abbreviations: [BTRi]
  definition: A government-established institute for applied research, standards and accreditation in construction.
  definitionZh: 政府成立、從事建造業應用研發、標準制定及認證的機構。
  related: [mic-manufacturer-accreditation-scheme, development-bureau]
- en: modular integrated construction
  zh: 組裝合成建築法
  abbreviations: [MiC]
  synonyms: [modular construction, volumetric construction, PPVC]
  zhSynonyms: [組裝合成]
  mainland: [模块化集成建筑, 模块化建筑]
  definition: Building with free-standing modules that are finished and fitted out in a factory, then installed on site.
  definitionZh: 先在工廠製造已完成飾面及裝置的獨立組件，再運到工地安裝的建築方法。
  related: [module, in-principle-acceptance, multi-trade-integrated-mep]
- en: module
  zh: 組裝合成組件
  synonyms: [MiC module, modular unit, MiC unit]
  zhSynonyms: [組件, 模組]
  mainland: [模块, 模块单元]
  definition: A room-sized factory-made unit with its structure, finishes and services.
  definitionZh: 在工廠製成、連同結構、飾面及屋宇裝備的房間大小單元。
  related: [concrete-module, steel-module, module-installation]
- en: concrete module
  zh: 混凝土組件
  synonyms: [concrete MiC]
  zhSynonyms: [混凝土模組]
  mainland: [混凝土模块]
  definition: A module with reinforced concrete walls and slabs, usually joined by concrete cast on site.
  definitionZh: 以鋼筋混凝土作牆及樓板的組件，通常以現澆混凝土連接。
  related: [steel-module, hybrid-module]
- en: steel module
  zh: 鋼結構組件
  synonyms: [steel MiC]
  zhSynonyms: [鋼製組件]
  mainland: [钢结构模块]
  definition: A comparatively light module framed in steel and usually joined by bolts.
  definitionZh: 以鋼作框架、相對輕巧的組件，通常以螺栓連接。
  related: [concrete-module, corner-casting]
- en: hybrid module
  zh: 混合結構組件
  synonyms: [hybrid MiC]
  mainland: [混合结构模块]
  definition: A module whose structure combines steel and concrete.
  definitionZh: 結構兼用鋼及混凝土的組件。
  related: [concrete-module, steel-module]
- en: multi-trade integrated MEP
  zh: 機電裝備合成法
  abbreviations: [MiMEP]
  synonyms: [multi-trade integrated mechanical electrical and plumbing]
  mainland: [装配式机电]
  definition: Assembling pipes, ducts, cables and equipment of several trades into tested factory modules.
  definitionZh: 在工廠把多個工種的喉管、風槽、電纜及設備組裝成模組並預先測試。
  related: [modular-integrated-construction, plug-and-play-connection]
- en: design for manufacture and assembly
  zh: 可供製造及裝配的設計
  abbreviations: [DfMA]
  zhSynonyms: [裝配式設計]
  mainland: [面向制造与装配的设计]
  definition: Designing components to be easy to make off site and quick to assemble on site.
  definitionZh: 使構件易於在場外製造及在工地迅速裝配的設計方法。
  related: [off-site-construction, buildability]
- en: off-site construction
  zh: 場外建造
  synonyms: [off-site manufacturing, off-site fabrication]
  zhSynonyms: [場外預製]
  mainland: [装配式建筑]
  definition: Moving construction work from the site into a factory.
  definitionZh: 把建造工序由工地轉移到工廠進行。
  related: [prefabrication, modular-integrated-construction]
- en: prefabrication
  zh: 預製
  synonyms: [prefab, prefabricated construction]
  zhSynonyms: [預製建築]
  mainland: [工厂预制]
  definition: Making components in advance, away from their final position.
  definitionZh: 在最終安裝位置以外預先製造構件。
  related: [prefabrication-yard, precast-facade]
- en: prefabrication yard
  zh: 預製工場
  synonyms: [precast yard, casting yard]
  zhSynonyms: [預製件工場]
  mainland: [预制场, 预制构件厂]
  definition: A yard where components are cast or assembled and stored before delivery.
  definitionZh: 澆製或裝嵌構件，並在付運前存放構件的工場。
  related: [prefabrication, mic-factory]
- en: MiC factory
  zh: 組裝合成組件廠房
  synonyms: [module factory]
  zhSynonyms: [組件工廠]
  mainland: [模块工厂]
  definition: A plant where modules are built and fitted out, commonly in Guangdong for Hong Kong projects.
  definitionZh: 製造及裝修組件的廠房；供應香港項目的廠房多設於廣東。
  related: [factory-supervision, mic-supplier]
- en: MiC supplier
  zh: 組裝合成供應商
  synonyms: [MiC manufacturer, module supplier]
  zhSynonyms: [組裝合成製造商]
  definition: A company that manufactures and supplies modules.
  definitionZh: 製造及供應組裝合成組件的公司。
  related: [mic-factory, mic-manufacturer-accreditation-scheme]
- en: MiC Manufacturer Accreditation Scheme
  zh: 組裝合成製造商認可計劃
  abbreviations: [MiC-MAS]
  definition: The Building Technology Research Institute's scheme for assessing module makers' management, production and delivery.
  definitionZh: 建築科技研究院評核組件製造商管理、生產及運送能力的計劃。
  related: [mic-supplier, building-technology-research-institute]
- en: in-principle acceptance
  zh: 原則上認可
  abbreviations: [IPA]
  synonyms: [pre-acceptance, pre-acceptance mechanism]
  zhSynonyms: [預先認可, 預先認可機制]
  definition: The Buildings Department's advance acceptance of a modular system, which does not replace plan approval for each project.
  definitionZh: 屋宇署對組裝合成系統預先給予的認可，但不能取代個別項目的圖則審批。
  related: [modular-integrated-construction, mic-supplier]
- en: inter-module connection
  zh: 組件間連接
  synonyms: [module connection]
  mainland: [模块间连接节点]
  definition: A structural joint that transfers forces between adjoining modules.
  definitionZh: 在相鄰組件之間傳力的結構接點。
  related: [module-joint, corner-casting]
- en: corner casting
  zh: 角件
  synonyms: [corner fitting]
  definition: A steel block at a module's corner used for lifting, stacking and connecting.
  definitionZh: 設於組件角位、供吊運、疊放及連接的鋼件。
  related: [steel-module, lifting-point]
- en: module joint
  zh: 組件接縫
  mainland: [模块拼缝]
  definition: The gap between modules, which is sealed on site against water, fire and sound.
  definitionZh: 組件之間的縫隙，須在工地作防水、防火及隔音封堵。
  related: [inter-module-connection, sealant]
- en: double slab
  zh: 雙層樓板
  definition: The floor of one module and the ceiling of the one below, which together deepen the floor zone.
  definitionZh: 上層組件的地板與下層組件的頂板相疊，使樓板總厚度增加。
  related: [module, storey-height]
- en: module installation
  zh: 組件安裝
  synonyms: [module erection, module lifting]
  zhSynonyms: [組件吊裝]
  mainland: [模块吊装]
  definition: Lifting a module into position, aligning it and connecting it.
  definitionZh: 把組件吊運就位、校正及連接。
  related: [lifting-frame, inter-module-connection]
- en: lifting frame
  zh: 吊架
  synonyms: [spreader frame]
  zhSynonyms: [平衡吊架]
  definition: A steel frame under the hook that keeps slings vertical and a module level.
  definitionZh: 設於吊鈎下的鋼架，使吊索保持垂直及組件保持水平。
  related: [lifting-point, module-installation]
- en: lifting point
  zh: 吊點
  synonyms: [lifting eye]
  definition: A designed attachment at which a component is slung.
  definitionZh: 構件上經設計、供繫上吊索的位置。
  related: [lifting-frame, rigger, lifting-lug]
- en: trial assembly
  zh: 試裝
  synonyms: [trial stacking, trial installation]
  zhSynonyms: [試組裝]
  mainland: [预拼装]
  definition: Fitting components together in the factory to prove that they match before delivery.
  definitionZh: 付運前在工廠把構件拼合，以確認互相配合。
  related: [prototype, module-installation]
- en: prototype
  zh: 原型
  synonyms: [prototype module]
  zhSynonyms: [樣板組件]
  mainland: [首件]
  definition: The first unit made, used to verify the design and process before mass production.
  definitionZh: 在量產前製造、用以驗證設計及工序的首個單元。
  related: [mock-up, design-freeze]
- en: just-in-time delivery
  zh: 適時運送
  abbreviations: [JIT]
  synonyms: [just in time]
  zhSynonyms: [及時交付]
  mainland: [准时制配送]
  definition: Timing deliveries so that items are installed on arrival without site storage.
  definitionZh: 安排物件運抵即安裝，毋須在工地存放。
  related: [holding-yard, lean-construction]
- en: wide load permit
  zh: 運載特闊貨物許可證
  abbreviations: [WLP]
  mainland: [超限运输许可]
  definition: A Transport Department permit to carry a load wider than normally allowed, often needed for modules.
  definitionZh: 運輸署准許車輛運載超出一般闊度貨物的許可證，運送組件時經常需要。
  related: [swept-path-analysis, cross-boundary-transport]
- en: swept path analysis
  zh: 行車軌跡分析
  synonyms: [vehicle tracking]
  zhSynonyms: [車輛掃掠路徑分析]
  definition: Plotting the space that a turning vehicle occupies to check that it can use a route.
  definitionZh: 繪出車輛轉向時所佔的空間，以核實能否通過某路線。
  related: [wide-load-permit, just-in-time-delivery]
- en: holding yard
  zh: 中轉存放場
  synonyms: [buffer yard, staging area, transit yard]
  zhSynonyms: [臨時存放場]
  mainland: [中转堆场]
  definition: A yard near the site where modules wait until they are called for.
  definitionZh: 位於工地附近、供組件等候安裝的場地。
  related: [just-in-time-delivery, storage-area]
- en: cross-boundary transport
  zh: 跨境運輸
  synonyms: [cross-border transport]
  definition: Carrying goods between the Mainland and Hong Kong by road or sea, including customs clearance.
  definitionZh: 經陸路或海路往來內地與香港運送貨物，包括清關。
  related: [mic-factory, wide-load-permit]
- en: factory supervision
  zh: 駐廠監督
  synonyms: [off-site supervision, factory inspection]
  zhSynonyms: [廠房監督]
  mainland: [驻厂监造]
  definition: Inspection of production in the factory by the project's supervising staff.
  definitionZh: 由項目的監督人員在廠房檢查生產過程。
  related: [mic-factory, resident-site-staff]
- en: bathroom pod
  zh: 預製浴室
  synonyms: [prefabricated bathroom unit, volumetric precast bathroom]
  zhSynonyms: [立體預製浴室]
  mainland: [整体卫浴, 集成卫生间]
  definition: A factory-made bathroom installed as one unit.
  definitionZh: 在工廠製成、整件安裝的浴室。
  related: [volumetric-precast-unit, bathroom]
- en: volumetric precast unit
  zh: 立體預製組件
  synonyms: [volumetric precast component]
  zhSynonyms: [立體預製件]
  definition: A box-shaped precast concrete element such as a kitchen or bathroom shell.
  definitionZh: 盒狀的預製混凝土構件，例如廚房或浴室外殼。
  related: [bathroom-pod, concrete-module]
- en: panelised construction
  zh: 板式裝配建築
  synonyms: [panelized construction]
  definition: Building with flat prefabricated wall and floor panels joined on site.
  definitionZh: 以平面預製牆板及樓板在工地拼合的建造方法。
  related: [precast-facade, semi-precast-slab]
- en: semi-precast slab
  zh: 半預製樓板
  synonyms: [half slab]
  mainland: [叠合板, 叠合楼板]
  definition: A thin precast plank that acts as formwork and combines with a concrete topping cast on site.
  definitionZh: 兼作模板的預製薄板，與現澆混凝土面層結合成樓板。
  related: [prefabrication, precast-facade]
- en: prefabricated steel reinforcement
  zh: 預製鋼筋
  synonyms: [prefabricated rebar, off-site cut and bend]
  zhSynonyms: [鋼筋預製組件]
  mainland: [成型钢筋]
  definition: Reinforcement cut, bent or assembled in an off-site yard.
  definitionZh: 在場外工場切割、屈曲或組裝的鋼筋。
  related: [prefabrication-yard, bar-bender-and-fixer]
- en: standardisation
  zh: 標準化
  synonyms: [standardization]
  definition: Repeating a small range of sizes and details to simplify production.
  definitionZh: 重複採用少數尺寸及細節，以簡化生產。
  related: [modular-coordination, buildability]
- en: modular coordination
  zh: 模數協調
  synonyms: [dimensional coordination]
  definition: Sizing buildings and components in multiples of a basic unit so that they fit together.
  definitionZh: 以基本模數的倍數釐定建築物及構件尺寸，使其互相配合。
  related: [standardisation, grid-line]
- en: design freeze
  zh: 設計凍結
  zhSynonyms: [設計定稿]
  definition: The point after which the design may not change, so that production can start.
  definitionZh: 設計自此不再更改、以便展開生產的時點。
  related: [prototype, detailed-design]
- en: design for disassembly
  zh: 可拆卸設計
  abbreviations: [DfD]
  synonyms: [design for deconstruction]
  definition: Designing so that parts can later be taken apart undamaged and reused.
  definitionZh: 使構件日後可完好拆下及重用的設計方法。
  related: [steel-module, transitional-housing]
- en: plug-and-play connection
  zh: 即插即用接駁
  zhSynonyms: [快速接駁]
  definition: A ready-made coupling that joins the services of modules with little site work.
  definitionZh: 只需少量現場工作便可接通組件之間屋宇裝備的預製接頭。
  related: [multi-trade-integrated-mep, module-installation]
- en: transitional housing
  zh: 過渡性房屋
  mainland: [过渡性住房]
  definition: Short-term homes run by non-government bodies for inadequately housed people, often built from modules.
  definitionZh: 由非政府機構營運、供居住環境欠佳人士入住的短期居所，常以組件建成。
  related: [light-public-housing, steel-module]
- en: Light Public Housing
  zh: 簡約公屋
  abbreviations: [LPH]
  definition: Government homes built quickly from standardised modules for people waiting for public rental housing.
  definitionZh: 政府以標準化組件快速興建、供輪候公屋人士入住的房屋。
  related: [transitional-housing, modular-integrated-construction]
- en: Modular Flat Design
  zh: 構件式單位設計
  abbreviations: [MFD]
  definition: The Housing Authority's library of standard flat layouts, combined to suit each site.
  definitionZh: 房屋委員會的標準單位設計，可按個別地盤情況組合。
  related: [standardisation, flat]
- en: Common Spatial Data Infrastructure
  zh: 空間數據共享平台
  abbreviations: [CSDI]
  mainland: [空间数据基础设施]
  definition: The government platform through which departments and the public share map-based data.
  definitionZh: 供政府部門及公眾共享地理空間數據的政府平台。
  related: [geographic-information-system, digital-twin]
- en: appointed party
  zh: 受委任方
  mainland: [受托方]
  definition: The ISO 19650 term for a party that provides information, such as a consultant or subcontractor.
  definitionZh: ISO 19650中提供信息的一方，例如顧問或分包商。
  related: [appointing-party, lead-appointed-party]
- en: mixed reality
  zh: 混合實境
  abbreviations: [MR]
  mainland: [混合现实]
  definition: Anchoring interactive virtual objects in the real surroundings seen through a headset.
  definitionZh: 透過頭戴裝置，把可互動的虛擬物件定位於真實環境的技術。
  related: [augmented-reality, virtual-reality]
- en: exoskeleton
  zh: 外骨骼
  zhSynonyms: [機械外骨骼]
  definition: A wearable frame that supports the body to reduce strain in lifting or overhead work.
  definitionZh: 穿戴於身上、在提舉或舉手工作時減輕身體負荷的支架。
  related: [manual-handling, construction-robot]
- en: model
  zh: 模型
  definition: A digital representation of a building or a structure that holds its geometry and data.
  definitionZh: 載有建築物或構築物幾何形狀及數據的數碼表述。
  related: [building-information-modelling, federated-model]
- en: coordination
  zh: 協調
  zhSynonyms: [統籌]
  definition: Fitting the designs and work of different trades together so that they do not clash.
  definitionZh: 整合各工種的設計及工作，避免互相衝突。
  related: [modular-coordination, 3d-coordination]
